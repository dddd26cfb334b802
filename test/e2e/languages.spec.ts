import { expect, test } from '../harness';
import { switchToPro } from '../harness/tradeFlows';

test('a chosen language applies at once and after a restart', async ({ app }) => {
  await app.openAsNewUser();
  await app.navigate('Profile');

  await app.getButton(/^Language/).click();
  await app.getRadio(/^Русский/).click();

  await expect(app.getButton('Язык Русский')).toBeVisible();
  await app.open();
  await expect(app.getText('Общий баланс')).toBeVisible();
});

test('an error of the order form follows a change of language', async ({ app }) => {
  await app.openAsNewUser();
  await switchToPro(app);
  await app.getField('Limit price').fill('');
  await app.getButton('Buy BTC').click();
  await expect(app.getText('Enter a price.')).toBeVisible();
  await app.navigate('Profile');

  await app.getButton(/^Language/).click();
  await app.getRadio(/^Русский/).click();
  await app.getButton('Назад').click();

  await expect(app.getText('Введите цену.')).toBeVisible();
});

test.describe('on a phone set to Brazilian Portuguese', () => {
  test.use({ locale: 'pt-BR' });

  test('a refusal from the server is in Portuguese', async ({ app }) => {
    await app.open();
    await app.getButton('Entrar').click();
    await app.getField('E-mail').fill('unknown@example.com');
    await app.getField('Senha').fill('incorrect password');
    await app.getField('Senha').press('Enter');

    await expect(app.getText('E-mail ou senha incorretos.')).toBeVisible();
  });

  test('amounts have a decimal comma', async ({ app }) => {
    await app.openAsNewUser();

    await expect(app.getText(/^US\$\s0,00$/).first()).toBeVisible();
  });
});
