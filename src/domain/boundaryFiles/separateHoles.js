import { findRingIntersections } from '../geometry/edgeIntersections';
import { createLocalPlane } from '../geometry/localPlane';

const BEVEL_LENGTH_M = 0.01;

function moveTowards(vertex, target) {
  const plane = createLocalPlane(vertex);
  const [x, y] = plane.projectVertex(target);
  const fraction = Math.min(BEVEL_LENGTH_M / Math.hypot(x, y), 1 / 3);
  return plane.unprojectPoint([x * fraction, y * fraction]);
}

/**
 * Bevels by 1 cm each hole vertex whose two edges meet another ring. File formats let a hole touch the boundary or
 * another hole at a point, and a zone does not. A hole that crosses another ring still crosses it afterwards.
 */
export function separateHoles({ boundary, holes }) {
  const meetingEdges = findRingIntersections([boundary, ...holes]).flat();
  const meetingEdgeKeys = new Set(meetingEdges.map((edge) => `${edge.groupIndex}:${edge.index}`));

  const bevelHole = (hole, holeIndex) =>
    hole.flatMap((vertex, index) => {
      const previousIndex = (index + hole.length - 1) % hole.length;
      const nextIndex = (index + 1) % hole.length;
      const isTouching = [previousIndex, index].every((edgeIndex) =>
        meetingEdgeKeys.has(`${holeIndex + 1}:${edgeIndex}`),
      );
      return isTouching ? [moveTowards(vertex, hole[previousIndex]), moveTowards(vertex, hole[nextIndex])] : [vertex];
    });
  return { boundary, holes: holes.map(bevelHole) };
}
