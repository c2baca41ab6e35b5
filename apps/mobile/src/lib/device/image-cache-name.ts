/** The Cache Storage cache that the web app fills and its service worker reads. */
export const IMAGE_CACHE_NAME = 'wayword-trip-images';
