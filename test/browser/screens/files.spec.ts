import { test } from './fixtures';
import { LONG_FILE_NAME } from './sample-projects';

test('the file viewers', async ({ app, page, editor, openPythonProject, checkScreen }) => {
  await openPythonProject();
  await editor.open('readings.csv');
  await checkScreen('table', app.button(/^Row 1:/));
  await app.button(/^Row 1:/).tap();
  await checkScreen('table row', app.dialog('Row 1'));
  await editor.choose('Close');

  await editor.open('README.md');
  await app.button('Formatted').tap();
  await checkScreen('markdown', page.getByText('Highs and lows'));

  await editor.open('pixel.gif');
  await checkScreen('image', app.button('Zoom in'));

  await editor.open('damaged.png');
  await checkScreen('damaged image', page.getByText('This image is damaged'));

  await editor.open('cache.db');
  await checkScreen('binary file', page.getByText('This is not a text file.'));

  await editor.open('stations.txt');
  await checkScreen('encoding chooser', app.button('Western (Windows-1252)'));
});

test('File history, Move and Recently deleted', async ({
  app,
  page,
  editor,
  openPythonProject,
  checkScreen,
}) => {
  await openPythonProject();
  await editor.open(LONG_FILE_NAME);
  await editor.menu('File history');
  await checkScreen('empty file history', page.getByText('No earlier versions'));
  await app.button('Back').tap();

  await editor.setText('station = input("Which station? ")\nprint(station.title())\n');
  await editor.menu('File history');
  await checkScreen('file history', app.button(/Before/));
  await app.button(/Before/).tap();
  await checkScreen('file version', page.getByRole('group', { name: 'Changes' }));
  await app.button('Restore').tap();

  await editor.menu('Rename, move or share file');
  await checkScreen('file menu', app.button('Duplicate'));

  await editor.choose('Move');
  await checkScreen('move', app.button('Move here'));
  await editor.choose('Cancel');

  await editor.menu('Rename, move or share file');
  await editor.choose('Delete');
  await app
    .dialog(/^Delete/)
    .getByRole('button', { name: 'Delete' })
    .tap();
  await editor.command('Recently deleted');
  await checkScreen('recently deleted', app.button('Restore'));
});
