import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeBackend } from '../../test/support/fake-backend';
import { pressControl } from '../../test/support/press-control';
import { renderScreen } from '../../test/support/render-screen';
import { TerminalScreen } from './TerminalScreen';

const ENTER_ALTERNATE_SCREEN = '\x1b[?1049h\x1b[?1h';

async function renderTerminal(snapshot = 'ready') {
  const backend = new FakeBackend();
  const server = backend.addServer({ name: 'studio' });
  const terminal = { server, input: '', attachCount: 0 };
  server.handleSocketEvent('terminal:attach', ({ cols, rows }, acknowledge) => {
    terminal.attachCount += 1;
    acknowledge({ terminalId: 'terminal-1' });
    server.emit(
      'terminal:data',
      { terminalId: 'terminal-1', data: snapshot, snapshotSize: { cols, rows } },
      () => {},
    );
  });
  server.handleSocketEvent('terminal:input', ({ data }) => (terminal.input += data));
  await renderScreen(TerminalScreen, { backend, name: 'Terminal', params: { serverId: server.id } });
  fireEvent(screen.getByLabelText('Terminal output'), 'layout', {
    nativeEvent: { layout: { width: 360, height: 400 } },
  });
  await screen.findByText('ready');
  return terminal;
}

function typeText(text) {
  fireEvent.changeText(screen.getByLabelText('Terminal input'), text);
}

test('sends a line exactly as typed', async () => {
  const terminal = await renderTerminal();

  typeText(`git push --force "it's"`);
  await pressControl('button', 'Enter');

  expect(terminal.input).toBe(`git push --force "it's"\r`);
});

test('turns off autocorrection and capitalization', async () => {
  await renderTerminal();

  expect(screen.getByLabelText('Terminal input').props).toMatchObject({
    autoCorrect: false,
    autoCapitalize: 'none',
  });
});

test('sends the typed text before Tab, so that the shell can complete it', async () => {
  const terminal = await renderTerminal();

  typeText('cd sr');
  await pressControl('button', 'Tab');

  expect(terminal.input).toBe('cd sr\t');
});

test('sends the letter after Ctrl as a control character', async () => {
  const terminal = await renderTerminal();

  await pressControl('button', 'Control');
  typeText('d');

  expect(terminal.input).toBe('\x04');
});

test('sends each keystroke at once in a full-screen program', async () => {
  const terminal = await renderTerminal(`${ENTER_ALTERNATE_SCREEN}ready`);

  ['/', '/a', '/'].forEach(typeText);
  await pressControl('button', 'Down arrow');

  expect(terminal.input).toBe('/a\x7f\x1bOB');
});

test('replaces the screen with the snapshot after a reconnect', async () => {
  const terminal = await renderTerminal();

  act(() => terminal.server.disconnectSockets());

  await waitFor(() => expect(terminal.attachCount).toBe(2));
  expect(await screen.findByText('ready')).toBeOnTheScreen();
});

test('offers a new shell after the shell exits', async () => {
  const terminal = await renderTerminal();

  act(() => terminal.server.emit('terminal:exit', { terminalId: 'terminal-1', exitCode: 0 }));
  await pressControl('button', 'New shell');

  await waitFor(() => expect(terminal.attachCount).toBe(2));
});
