/** Both are classic styles, which Mapbox also serves as raster tiles. */
export const mapboxStyle = ({ dark }) => (dark ? "mapbox/dark-v11" : "mapbox/streets-v12");
