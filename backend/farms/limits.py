from datetime import timedelta

# Lengths count Unicode code points.
MAX_NAME_LENGTH = 60
MAX_NOTES_LENGTH = 2000
MAX_FIELD_LABEL_COUNT = 20

MIN_VERTEX_COUNT = 3
MAX_VERTEX_COUNT = 500
MAX_HOLE_COUNT = 50
MAX_HOLE_VERTEX_COUNT = 2000
MIN_AREA_HA = 0.01

MAX_FLOW_RATE_M3H = 10_000
MAX_DURATION_H = 240

# Wider than the app's 5 minutes, so that a slightly fast device clock rejects nothing.
FUTURE_TOLERANCE = timedelta(minutes=15)
