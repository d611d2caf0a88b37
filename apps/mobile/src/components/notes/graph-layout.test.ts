import { layOutLabels } from './graph-labels';
import { createGraphLayout, MAX_GRAPH_NODE_COUNT, selectGraphItems } from './graph-layout';
import { findTappedNode, fitViewport, zoomViewport } from './graph-viewport';

function createItem(id, links = []) {
  return {
    id,
    key: `studio/${id}`,
    server: { id: 'studio' },
    title: `Note ${id}`,
    project: 'storefront',
    links,
  };
}

function createChain(length) {
  return Array.from({ length }, (_, index) => createItem(`${index}`, [`${index + 1}`]));
}

test('adds the notes that link to or from a match', () => {
  const [backlink, match, link, unrelated] = [
    createItem('a', ['b']),
    createItem('b', ['c']),
    createItem('c'),
    createItem('d'),
  ];

  expect(selectGraphItems([match], [backlink, match, link, unrelated])).toEqual([match, backlink, link]);
});

test('bounds the node count', () => {
  expect(createGraphLayout(createChain(500)).nodes).toHaveLength(MAX_GRAPH_NODE_COUNT);
});

test('draws a mutual link as one edge', () => {
  expect(createGraphLayout([createItem('a', ['b']), createItem('b', ['a'])]).edges).toHaveLength(1);
});

test('shows more labels as the graph is zoomed in', () => {
  const { nodes } = createGraphLayout(createChain(40));

  expect(layOutLabels(nodes, 0.3, null, 390).length).toBeLessThan(layOutLabels(nodes, 3, null, 390).length);
});

test('labels the selected node however crowded the graph is', () => {
  const { nodes } = createGraphLayout(createChain(40));

  expect(layOutLabels(nodes, 0.05, 'studio/20', 390).map(({ text }) => text)).toContain('Note 20');
});

test('finds the same node under the focus of a zoom', () => {
  const { nodes } = createGraphLayout(createChain(10));
  const viewport = fitViewport(nodes, { width: 360, height: 400 });
  const focus = { x: nodes[3].x * viewport.scale + viewport.x, y: nodes[3].y * viewport.scale + viewport.y };

  expect(findTappedNode(nodes, zoomViewport(viewport, 2.5, focus), focus)).toBe(nodes[3]);
});

test('keeps every label inside the canvas when the whole graph is shown', () => {
  const { nodes } = createGraphLayout(createChain(20));
  const viewport = fitViewport(nodes, { width: 288, height: 600 });

  const edges = layOutLabels(nodes, viewport.scale, null, 288).flatMap(({ x, width }) => [
    x - width / 2,
    x + width / 2,
  ]);

  expect(edges.map((x) => Math.round(x + viewport.x)).filter((x) => x < 0 || x > 288)).toEqual([]);
});
