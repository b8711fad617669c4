/**
 * expo-router's options for either entry point. The app has its own palette, so routes need not
 * watch the system's colours.
 */
export const ROUTER_OPTIONS = { sitemap: false, adaptiveColors: false };
