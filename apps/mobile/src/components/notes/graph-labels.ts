import { getNodeRadius, type GraphNode, type Point } from './graph-layout';
import { FIT_PADDING } from './graph-viewport';

export const LABEL_FONT_SIZE = 12;
const LABEL_HEIGHT = 16;
const LABEL_GAP = 2;
/** Below, above, right and left of the node, in order of preference. */
const LABEL_DIRECTIONS = [
  { x: 0, y: 1 },
  { x: 0, y: -1 },
  { x: 1, y: 0 },
  { x: -1, y: 0 },
];
const MAX_LABEL_LENGTH = 22;
/** Text cannot be measured before it is drawn, so widths are estimated. CJK characters are a full em. */
const NARROW_CHARACTER_WIDTH = LABEL_FONT_SIZE * 0.56;
const FIRST_WIDE_CHARACTER = '\u2e80';

/** `x` and `y` are the center. */
interface Box extends Point {
  width: number;
  height: number;
}

export interface GraphLabel extends Box {
  key: string;
  text: string;
}

function doBoxesOverlap(left: Box, right: Box): boolean {
  return (
    Math.abs(left.x - right.x) * 2 < left.width + right.width &&
    Math.abs(left.y - right.y) * 2 < left.height + right.height
  );
}

/** What the canvas shows when it is centered on the graph, or the whole graph when that is wider. */
function getLabelRange(nodes: GraphNode[], scale: number, canvasWidth: number) {
  const positions = nodes.map(({ x }) => x * scale);
  const [left, right] = [Math.min(...positions), Math.max(...positions)];
  const margin = Math.max((canvasWidth - (right - left)) / 2, FIT_PADDING.x);
  return { minX: left - margin, maxX: right + margin };
}

/** Labels the selected node, its neighbors, then the most linked, wherever the label covers nothing. */
export function layOutLabels(
  nodes: GraphNode[],
  scale: number,
  selectedKey: string | null,
  canvasWidth: number,
): GraphLabel[] {
  const { minX, maxX } = getLabelRange(nodes, scale, canvasWidth);
  const getPriority = (node: GraphNode) =>
    node.key === selectedKey ? 2 : Number(node.neighborKeys.has(selectedKey ?? ''));
  const occupiedBoxes: Box[] = nodes.map((node) => {
    const diameter = getNodeRadius(node, scale) * 2;
    return { x: node.x * scale, y: node.y * scale, width: diameter, height: diameter };
  });
  const labels: GraphLabel[] = [];

  for (const node of [...nodes].sort((left, right) => getPriority(right) - getPriority(left))) {
    const titleCharacters = [...node.item.title];
    const characters =
      titleCharacters.length > MAX_LABEL_LENGTH
        ? [...titleCharacters.slice(0, MAX_LABEL_LENGTH - 1), '…']
        : titleCharacters;
    const width = characters.reduce(
      (sum, character) =>
        sum + (character >= FIRST_WIDE_CHARACTER ? LABEL_FONT_SIZE : NARROW_CHARACTER_WIDTH),
      4,
    );
    const distanceX = getNodeRadius(node, scale) + width / 2 + LABEL_GAP;
    const distanceY = getNodeRadius(node, scale) + LABEL_HEIGHT / 2 + LABEL_GAP;
    const candidates = LABEL_DIRECTIONS.map((direction) => ({
      key: node.key,
      text: characters.join(''),
      x: Math.max(minX + width / 2, Math.min(node.x * scale + direction.x * distanceX, maxX - width / 2)),
      y: node.y * scale + direction.y * distanceY,
      width,
      height: LABEL_HEIGHT,
    }));
    const label =
      candidates.find((candidate) => !occupiedBoxes.some((box) => doBoxesOverlap(box, candidate))) ??
      (node.key === selectedKey ? candidates[0] : undefined);
    if (label) {
      labels.push(label);
      occupiedBoxes.push(label);
    }
  }
  return labels;
}
