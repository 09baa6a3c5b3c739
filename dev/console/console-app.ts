import { createColorStyleSheet } from '@tafaddal/domain';
import { build } from 'esbuild';
import express, { type Express } from 'express';
import path from 'node:path';
import { ConsoleActions } from './console-actions';

const PAGE_DIRECTORY = path.join(__dirname, 'page');

export function createConsoleApp(actions: ConsoleActions): Express {
  const app = express();
  app.use(express.static(PAGE_DIRECTORY));

  app.get('/colors.css', (_request, response) => {
    response.type('css').send(createColorStyleSheet());
  });

  app.get('/main.js', async (_request, response) => {
    const entryPoints = [path.join(PAGE_DIRECTORY, 'main.ts')];
    const { outputFiles } = await build({ entryPoints, bundle: true, write: false });
    response.type('js').send(outputFiles[0]?.text);
  });

  // No CORS headers and only JSON bodies, so a page from another origin cannot call an action.
  app.post('/api/:name', express.json(), async ({ params: { name }, body }, response) => {
    try {
      if (!Object.hasOwn(ConsoleActions.prototype, name)) throw new Error(`action=${name} does not exist`);
      if (!Array.isArray(body)) throw new Error('The body must be a JSON array of parameters');
      response.json({ result: await Reflect.apply(actions[name as keyof ConsoleActions], actions, body) });
    } catch (error) {
      response.status(400).json({ error: error instanceof Error ? error.message : String(error) });
    }
  });

  return app;
}
