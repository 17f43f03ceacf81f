"""Validation of zone shapes, in the plane of longitude and latitude."""

import math
from itertools import combinations
from typing import TypedDict

from rest_framework.exceptions import ValidationError
from shapely import Polygon

from farms.limits import MIN_AREA_HA, MIN_VERTEX_COUNT

# No degree of latitude or longitude on the WGS84 ellipsoid is longer than this.
MAX_METERS_PER_DEGREE = 111_700
SQUARE_METERS_PER_HECTARE = 10_000


class Vertex(TypedDict):
    lat: float
    lng: float


Ring = list[Vertex]


def validate_shape(*, boundary: Ring, holes: list[Ring]) -> None:
    reference_lng = boundary[0]["lng"]
    outline = _build_simple_polygon(boundary, reference_lng=reference_lng, field="boundary")
    hole_polygons = [
        _build_simple_polygon(hole, reference_lng=reference_lng, field="holes") for hole in holes
    ]
    if not all(outline.contains_properly(hole) for hole in hole_polygons):
        raise _build_error("holes", "hole_outside", "A hole must not touch or leave the boundary.")
    if any(first.intersects(second) for first, second in combinations(hole_polygons, 2)):
        raise _build_error("holes", "holes_overlap", "Holes must not touch or overlap.")

    shape = Polygon(outline.exterior, [hole.exterior for hole in hole_polygons])
    if _overestimate_area_ha(shape) <= MIN_AREA_HA:
        raise _build_error("boundary", "too_small", f"The area must exceed {MIN_AREA_HA} ha.")


def _build_simple_polygon(ring: Ring, *, reference_lng: float, field: str) -> Polygon:
    points = [(_unwrap_longitude(vertex["lng"], reference_lng), vertex["lat"]) for vertex in ring]
    if len(set(points)) < MIN_VERTEX_COUNT:
        message = f"A ring needs at least {MIN_VERTEX_COUNT} distinct vertices."
        raise _build_error(field, "too_few_vertices", message)
    polygon = Polygon(points)
    if not polygon.is_valid:
        raise _build_error(field, "self_intersecting", "A ring must not cross or touch itself.")
    return polygon


def _unwrap_longitude(lng: float, reference_lng: float) -> float:
    """Return `lng` within 180 degrees of `reference_lng`, for rings across the antimeridian."""
    return lng - 360 * round((lng - reference_lng) / 360)


def _overestimate_area_ha(polygon: Polygon) -> float:
    """Return up to 1.4% more than the geodesic area, which only the app calculates."""
    latitude_scale = math.cos(math.radians(polygon.centroid.y))
    return polygon.area * MAX_METERS_PER_DEGREE**2 * latitude_scale / SQUARE_METERS_PER_HECTARE


def _build_error(field: str, code: str, message: str) -> ValidationError:
    return ValidationError({field: message}, code=code)
