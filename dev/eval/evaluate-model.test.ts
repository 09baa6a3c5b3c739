import express from 'express';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { startFakeAiService } from '../fakes/ai/ai-service';
import { createModelPlan } from '../fakes/ai/answer-customer';
import { startHttpServer } from '../http-server';
import { evaluateModel } from './evaluate-model';

const dataDirectory = mkdtempSync(path.join(tmpdir(), 'tafaddal-eval-'));
afterAll(() => rmSync(dataDirectory, { recursive: true }));

const BUSINESS = {
  name: 'متجر',
  timezone: 'Asia/Riyadh',
  hours: [],
  businessInfo: 'نحن في الرياض.',
  faqEntries: [{ id: 'delivery', question: 'هل عندكم توصيل؟', answer: 'التوصيل بـ 15 ريالاً.' }],
};
const CASES = [
  { expectedFaqId: 'delivery', output: createModelPlan({ faqIds: ['delivery'] }) },
  { expectedFaqId: null, output: createModelPlan({ faqIds: ['delivery'] }) },
  { expectedFaqId: 'delivery', output: createModelPlan({ infoIndexes: [1] }) },
  { expectedFaqId: 'delivery', output: createModelPlan({ faqIds: ['unknown'] }) },
  { expectedFaqId: 'delivery', output: {} },
];

const getEnvironment = (url: string) => ({ AI_BASE_URL: url, AI_API_KEY: 'key', AI_MODEL: 'model' });

it('judges each plan after validation', async () => {
  const queries = CASES.map(({ expectedFaqId }) => ({
    business: 'shop',
    text: 'توصلون؟',
    dialect: 'gulf',
    expectedFaqId,
  }));
  mkdirSync(path.join(dataDirectory, 'businesses'));
  writeFileSync(path.join(dataDirectory, 'businesses/shop.json'), JSON.stringify(BUSINESS));
  writeFileSync(path.join(dataDirectory, 'faq-queries.jsonl'), queries.map((row) => JSON.stringify(row)).join('\n'));
  const contents = CASES.map(({ output }) => JSON.stringify(output));
  const model = await startHttpServer(
    express().post('/chat/completions', (_request, response) => {
      response.json({ choices: [{ finish_reason: 'stop', message: { content: contents.shift() } }] });
    }),
  );
  onTestFinished(model.stop);

  const outcomes = await evaluateModel(dataDirectory, getEnvironment(model.url));
  expect(outcomes.map(({ verdict }) => verdict)).toEqual([
    'right',
    'irrelevant',
    'fromBusinessInfo',
    'handedOver',
    'requestFailed',
  ]);
});

it('refuses to score the development fake', async () => {
  const fake = await startFakeAiService();
  onTestFinished(fake.stop);
  await expect(evaluateModel(dataDirectory, getEnvironment(fake.url))).rejects.toThrow('is the development fake');
  expect(fake.requests).toEqual([]);
});
