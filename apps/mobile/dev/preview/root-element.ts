export function getRootElement(): HTMLElement {
  const rootElement = document.getElementById('root');
  if (!rootElement) throw new Error('page.html has no element with id root');
  return rootElement;
}
