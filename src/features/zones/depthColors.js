/** By depth class: no fill for no water, then ColorBrewer's YlGnBu, which darkens steadily for every kind of color vision. */
export const DEPTH_COLORS = ['transparent', '#FFFFCC', '#A1DAB4', '#41B6C4', '#2C7FB8', '#253494'];
