import { forceCollide, forceLink, forceManyBody, forceSimulation, forceX, forceY } from 'd3-force';

import { getNoteKey, type NoteItem } from '../../hooks/use-note-search';

export const MAX_GRAPH_NODE_COUNT = 80;
const TICK_COUNT = 120;
const LINK_DISTANCE = 70;
const COLLISION_RADIUS = 30;
const MIN_NODE_RADIUS = 5;
const MAX_NODE_RADIUS = 13;
const MIN_SIZE_FACTOR = 0.6;

export interface Point {
  x: number;
  y: number;
}

export interface GraphNode extends Point {
  key: string;
  item: NoteItem;
  neighborKeys: Set<string>;
}

export interface GraphLayout {
  /** The most linked first. */
  nodes: GraphNode[];
  edges: { source: GraphNode; target: GraphNode }[];
}

function listLinkKeys(item: NoteItem): string[] {
  return item.links.map((noteId) => getNoteKey(item.server.id, noteId));
}

/** The matches first, then the recent notes that link to or from them. Not limited in count. */
export function selectGraphItems(matches: NoteItem[], recentItems: NoteItem[]): NoteItem[] {
  const matchKeys = new Set(matches.map((item) => item.key));
  const linkedKeys = new Set(matches.flatMap(listLinkKeys));
  const neighbors = recentItems.filter(
    (item) =>
      !matchKeys.has(item.key) &&
      (linkedKeys.has(item.key) || listLinkKeys(item).some((key) => matchKeys.has(key))),
  );
  return [...matches, ...neighbors];
}

/** Nodes shrink a little when zoomed out, so that the links between them stay visible. */
export function getNodeRadius(node: GraphNode, scale: number): number {
  const sizeFactor = Math.max(MIN_SIZE_FACTOR, Math.min(Math.sqrt(scale), 1));
  return Math.min(MIN_NODE_RADIUS + node.neighborKeys.size * 1.3, MAX_NODE_RADIUS) * sizeFactor;
}

/** Starts the nodes on a circle in depth-first order, so that unrelated clusters do not settle entangled. */
function setStartingPositions(nodesByKey: Map<string, GraphNode>): void {
  const orderedNodes = new Set<GraphNode>();
  const visitNode = (key: string) => {
    const node = nodesByKey.get(key);
    if (node && !orderedNodes.has(node)) {
      orderedNodes.add(node);
      node.neighborKeys.forEach(visitNode);
    }
  };
  [...nodesByKey.keys()].forEach(visitNode);
  const radius = COLLISION_RADIUS * Math.sqrt(orderedNodes.size) * 2;
  [...orderedNodes].forEach((node, index) => {
    const angle = (2 * Math.PI * index) / orderedNodes.size;
    node.x = radius * Math.cos(angle);
    node.y = radius * Math.sin(angle);
  });
}

/** Runs the simulation to rest at once, so the graph never moves under the user's finger. */
export function createGraphLayout(items: NoteItem[]): GraphLayout {
  const nodes = items
    .slice(0, MAX_GRAPH_NODE_COUNT)
    .map((item) => ({ key: item.key, item, neighborKeys: new Set<string>(), x: 0, y: 0 }));
  const nodesByKey = new Map(nodes.map((node) => [node.key, node]));
  const edges: GraphLayout['edges'] = [];
  for (const source of nodes) {
    for (const targetKey of listLinkKeys(source.item)) {
      const target = nodesByKey.get(targetKey);
      if (target && !source.neighborKeys.has(targetKey)) {
        source.neighborKeys.add(targetKey);
        target.neighborKeys.add(source.key);
        edges.push({ source, target });
      }
    }
  }

  setStartingPositions(nodesByKey);
  const simulation = forceSimulation(nodes).stop();
  simulation
    .alphaDecay(1 - simulation.alphaMin() ** (1 / TICK_COUNT))
    .force('link', forceLink(edges).distance(LINK_DISTANCE))
    .force('charge', forceManyBody().strength(-260))
    .force('collision', forceCollide(COLLISION_RADIUS))
    .force('x', forceX().strength(0.11))
    .force('y', forceY().strength(0.09))
    .tick(TICK_COUNT);
  return { nodes: nodes.sort((left, right) => right.neighborKeys.size - left.neighborKeys.size), edges };
}
