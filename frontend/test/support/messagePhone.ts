import { openTab, pressButton } from './actions';
import { addMessageRoutes } from './messageRoutes';
import { createSignedInPhone, renderApp } from './testPhone';

export async function openOwnThread() {
  await openTab('Messages');
  await pressButton('New message');
}

export async function renderAppWithMessages(serverMessages = []) {
  const phone = { ...(await createSignedInPhone()), serverMessages };
  addMessageRoutes(phone.server, serverMessages);
  await renderApp(phone);
  return phone;
}

export async function renderOwnThread(serverMessages = []) {
  const phone = await renderAppWithMessages(serverMessages);
  await openOwnThread();
  return phone;
}
