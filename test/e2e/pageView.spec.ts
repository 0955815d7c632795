import { expect, getButton, getText, openScreen, startLearning, test } from './support/app';
import { getEditorContent } from './support/editor';
import { getRequestRows, getWebPage, openAddress, openWebPage } from './support/pageView';

const CART_CODE = `<?php
session_start();
if ($_POST) {
    $_SESSION['cart'][] = $_POST['item'];
    header('Location: /', true, 303);
    exit;
}
foreach ($_SESSION['cart'] ?? [] as $item) echo '<li>', htmlspecialchars($item), '</li>';
?>
<form method="post"><input name="item"><button>Add</button></form>`;

test('a form posts, redirects and keeps its session with the network off', async ({
  page,
  context,
}) => {
  const webPage = await openWebPage(page, CART_CODE);
  await expect(webPage.getByRole('textbox')).toBeVisible();
  await context.setOffline(true);

  for (const item of ['Notebook', 'Té & <cake>']) {
    await webPage.getByRole('textbox').fill(item);
    await webPage.getByRole('button', { name: 'Add' }).click();
    await expect(webPage.locator('li').last()).toHaveText(item);
  }

  await expect(webPage.locator('li')).toHaveText(['Notebook', 'Té & <cake>']);
  await expect(getRequestRows(page)).toHaveText([
    '200GET /1 cookie',
    '303POST /1 cookie',
    '200GET /1 cookie',
    '303POST /1 cookie',
    '200GET /1 cookie',
  ]);
});

test('a request’s sheet shows its headers, cookies, source and query string', async ({ page }) => {
  await openWebPage(page, '<?php setcookie("theme", "dark"); ?><h1>Shop</h1>');
  await openAddress(page, 'localhost/shop?name=Ana Ruiz');
  await getButton(page, 'GET /shop?name=Ana%20Ruiz, 200 OK, 1 cookie').click();

  await expect(getText(page, /^Cookie: theme=dark$/)).toBeVisible();
  await expect(getText(page, 'Set-Cookie: theme=dark')).toBeVisible();
  await expect(getText(page, 'theme: dark')).toBeVisible();
  await expect(getText(page, '<h1>Shop</h1>')).toBeVisible();
  await expect(getText(page, 'name: Ana Ruiz')).toBeVisible();
});

test('an upload reaches $_FILES byte for byte, and an empty file input reports no file', async ({
  page,
}) => {
  const webPage = await openWebPage(
    page,
    `<?php if ($_FILES) {
    ['photo' => $photo, 'extra' => $extra] = $_FILES;
    echo $photo['name'], ' ', bin2hex(file_get_contents($photo['tmp_name'])), ' ', $extra['error'];
    exit;
} ?>
<form method="post" enctype="multipart/form-data">
<input type="file" name="photo"><input type="file" name="extra"><button>Upload</button></form>`,
  );
  const file = {
    name: 'café.png',
    mimeType: 'image/png',
    buffer: Buffer.from('8900ff0d0a', 'hex'),
  };
  await webPage.locator('[name=photo]').setInputFiles(file);
  await webPage.getByRole('button', { name: 'Upload' }).click();
  await expect(webPage.locator('body')).toHaveText('café.png 8900ff0d0a 4');
});

test('a cookie is no longer sent once it expires', async ({ page }) => {
  const webPage = await openWebPage(
    page,
    `<?php
if (!$_COOKIE) {
    header('Set-Cookie: short=1; Max-Age=1');
    setcookie('long', '1', time() + 3600);
}
echo 'Cookies: ', implode(',', array_keys($_COOKIE));`,
  );
  await expect(getRequestRows(page)).toContainText(['2 cookies']);
  await page.waitForTimeout(1100);
  await getButton(page, 'Reload').click();
  await expect(webPage.locator('body')).toHaveText('Cookies: long');
});

test('a redirect loop ends with a message', async ({ page }) => {
  await openWebPage(page, '<?php header("Location: /");');
  await expect(getText(page, 'Stopped after 10 redirects in a row.')).toBeVisible();
});

test('the composer reports invalid JSON, then sends the corrected request', async ({ page }) => {
  await openWebPage(
    page,
    `<?php
header('Content-Type: application/json');
echo json_encode([
    'request' => "$_SERVER[REQUEST_METHOD] $_SERVER[REQUEST_URI]",
    'token' => $_SERVER['HTTP_AUTHORIZATION'] ?? null,
    'body' => json_decode(file_get_contents('php://input')),
]);`,
  );
  await getButton(page, 'Compose a request').click();
  await page.getByRole('radio', { name: 'PUT' }).click();
  await page.getByRole('textbox', { name: 'Path' }).fill('books/7');
  await page.getByRole('textbox', { name: 'Headers' }).fill('Authorization: Bearer abc');
  await page.getByRole('textbox', { name: 'Body' }).fill('{"id": 1,}');
  await getButton(page, 'Send').click();
  await expect(getText(page, 'Remove the comma after the last item.')).toBeVisible();

  await page.getByRole('textbox', { name: 'Body' }).fill('{“id”: 9223372036854775807}');
  await getButton(page, 'Send').click();
  await expect(page.getByRole('tabpanel', { name: 'Page' })).toContainText(
    '{ "request": "PUT \\/books\\/7", "token": "Bearer abc", "body": { "id": 9223372036854775807 } }',
  );
});

test('a warning during a request opens error help', async ({ page }) => {
  const webPage = await openWebPage(page, '<h1>Hello <?= $_GET["name"] ?></h1>');
  await expect(webPage.getByRole('heading')).toHaveText('Hello');
  await page.getByRole('button', { name: /Show$/, expanded: false }).click();
  await expect(getButton(page, 'Go to line 1')).toBeVisible();
  await expect(getText(page, 'Undefined array key "name"')).toBeVisible();
});

test('a page with a script says that it was not run', async ({ page }) => {
  const webPage = await openWebPage(page, '<h1>Hello <?= $_GET["name"] ?? "" ?></h1>');
  await openAddress(page, '?name=Ana<script>document.body.remove()</script>');
  await expect(getText(page, 'A script in this page was not run.')).toBeVisible();
  await expect(webPage.getByRole('heading')).toHaveText('Hello Ana');
});

test('Try it replays a CSRF example up to the page that its lesson shows', async ({ page }) => {
  await startLearning(page);
  await openScreen(page, 'Lesson', { itemId: 'csrf-tokens' });
  await expect(getWebPage(page).getByText('Your change is saved.')).toBeVisible();
  const recordedText = await getWebPage(page).locator('body').textContent();

  await getButton(page, 'Try it').last().click();
  await expect(getEditorContent(page)).toBeVisible();
  await getButton(page, 'Run').click();
  const pageTab = page.getByRole('tabpanel', { name: 'Page' });
  await expect(getWebPage(pageTab).locator('body')).toHaveText(recordedText);
});
