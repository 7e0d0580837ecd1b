/** Replaces every imported SVG file with an empty host component. */
export default 'Svg';
