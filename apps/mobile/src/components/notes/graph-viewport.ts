import type { GraphNode, Point } from './graph-layout';

export const FIT_PADDING = { x: 36, y: 28 };
const MAX_FIT_SCALE = 1.4;
const MIN_SCALE = 0.15;
const MAX_SCALE = 4;
const TAP_RADIUS = 28;

export interface Size {
  width: number;
  height: number;
}

/** A node is drawn at `position * scale + (x, y)`. */
export interface Viewport extends Point {
  scale: number;
}

export function fitViewport(nodes: Point[], { width, height }: Size): Viewport {
  const [minX, maxX] = [Math.min(...nodes.map(({ x }) => x)), Math.max(...nodes.map(({ x }) => x))];
  const [minY, maxY] = [Math.min(...nodes.map(({ y }) => y)), Math.max(...nodes.map(({ y }) => y))];
  const fittingScale = Math.min(
    (width - 2 * FIT_PADDING.x) / (maxX - minX || 1),
    (height - 2 * FIT_PADDING.y) / (maxY - minY || 1),
  );
  const scale = Math.max(MIN_SCALE, Math.min(fittingScale, MAX_FIT_SCALE));
  return { scale, x: (width - (minX + maxX) * scale) / 2, y: (height - (minY + maxY) * scale) / 2 };
}

/** Keeps the graph point under `focus` where it is. */
export function zoomViewport(viewport: Viewport, factor: number, focus: Point): Viewport {
  const scale = Math.max(MIN_SCALE, Math.min(viewport.scale * factor, MAX_SCALE));
  const ratio = scale / viewport.scale;
  return { scale, x: focus.x - (focus.x - viewport.x) * ratio, y: focus.y - (focus.y - viewport.y) * ratio };
}

/** The nearest node within a thumb's reach of `point`, since most nodes are smaller than a touch target. */
export function findTappedNode(nodes: GraphNode[], viewport: Viewport, point: Point): GraphNode | undefined {
  const getDistance = ({ x, y }: Point) =>
    Math.hypot(x * viewport.scale + viewport.x - point.x, y * viewport.scale + viewport.y - point.y);
  return nodes
    .filter((node) => getDistance(node) <= TAP_RADIUS)
    .sort((left, right) => getDistance(left) - getDistance(right))[0];
}
