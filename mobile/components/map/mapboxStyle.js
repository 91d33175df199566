/**
 * Both of these are classic Mapbox styles, which can also be served to browsers as raster tiles.
 */
export const mapboxStyle = ({ dark }) => (dark ? "mapbox/dark-v11" : "mapbox/streets-v12");
