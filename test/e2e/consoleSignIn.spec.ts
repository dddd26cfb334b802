import { expect, test } from '../harness';
import { createEmail } from '../harness/authFlows';

test('an agent signs in with a 2-factor code and sees only the agent pages', async ({
  staffConsole,
  server,
}) => {
  await staffConsole.submitSignIn(await server.createUser({ role: 'agent' }));

  await staffConsole.getField('2-factor code').fill(await server.getTotpCode());
  await staffConsole.getButton('Sign in').click();

  await expect(staffConsole.page.getByRole('navigation').getByRole('link')).toHaveText([
    /^Chats/,
    'Users',
  ]);
});

test('a user of the app gets no staff access', async ({ staffConsole, server }) => {
  await staffConsole.submitSignIn(await server.createUser());

  await expect(staffConsole.getText('No staff access')).toBeVisible();
});

test('a new member sets up 2-factor before the console opens', async ({ staffConsole, server }) => {
  const email = createEmail();
  const { password } = await server.request<{ password: string }>('POST', '/admin/staff', {
    user: await server.createUser({ role: 'admin' }),
    body: { email, role: 'agent', languages: ['tr'] },
  });
  await staffConsole.submitSignIn({ email, password });
  await expect(staffConsole.getText('Set up 2-factor')).toBeVisible();

  await staffConsole.getField('Password').fill(password);
  await staffConsole.getButton('Continue').click();
  const secret = await staffConsole.page.getByRole('code').innerText();
  await staffConsole.getField('Code from the app').fill(await server.getTotpCode(secret));
  await staffConsole.getButton('Turn on').click();
  await staffConsole.getButton('I’ve saved them').click();

  await expect(staffConsole.page.getByRole('heading', { name: 'Chats' })).toBeVisible();
});

test('a deactivated member is signed out', async ({ staffConsole, server }) => {
  const agent = await staffConsole.openAsNewStaff('agent');
  await expect(staffConsole.page.getByRole('heading', { name: 'Chats' })).toBeVisible();

  await server.request('PUT', `/admin/staff/${agent.userId}`, {
    user: await server.createUser({ role: 'admin' }),
    body: { role: 'agent', languages: ['en'], isActive: false },
  });

  await expect(staffConsole.getText(/Your session has ended|No staff access/)).toBeVisible();
});
