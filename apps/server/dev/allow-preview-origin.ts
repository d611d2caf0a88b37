import cors from 'cors';

/** Lets the browser preview, which has its own port, call the server. A phone needs no CORS. */
export const allowPreviewOrigin = cors({
  origin: /^http:\/\/(127\.0\.0\.1|localhost)(:\d+)?$/,
  exposedHeaders: ['etag'],
  maxAge: 600,
});
