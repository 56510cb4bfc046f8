import { words } from '@/lang';
import { htmlReport } from '@/report/html';
import { jsonReport } from '@/report/json';
import { reportOf } from '@/report/model';
import { textReport } from '@/report/text';
import { memoryEngine } from '../support/jobs';

export const HOSTILE =
  'x\nVerdict: Identical\r\u2028\x1b[2J\x9b\u202egpj.<img src=x onerror="alert(1)">';

/** A time of 2 January 2027, in the zone that the tests run in. */
export const at = (hours, minutes) => new Date(2027, 0, 2, hours, minutes).getTime();
export const ZONE = words.en.format.zone(at(12, 0));

export async function joined(chunks) {
  let text = '';
  for await (const chunk of chunks) text += chunk;
  return text;
}

/** Runs a job and gives its reports. `ending` overrides what the job ended with. */
export async function reportsOf(jobOn, { language = 'en', all = false, ...ending } = {}) {
  const { storage, host, run } = memoryEngine();
  const job = { ...(await run(await jobOn(storage, run))), ...ending };
  const report = reportOf(job, host.pages, words[language], all);
  const html = await htmlReport(report);
  return {
    text: await joined(textReport(report)),
    json: await joined(jsonReport(report)),
    html,
    /** The words on the PDF's page. */
    page: html
      .replace(/^[^]*<\/style>/, '')
      .replace(/( ?<[^>]*>[ \n]?)+/g, ' ')
      .trim()
  };
}

export function expectOnlyText({ text, json, html }) {
  for (const report of [text, json, html]) {
    expect(report.replaceAll('\n', '')).not.toMatch(/[\p{Cc}\p{Zl}\p{Bidi_Control}]/u);
    expect(report).not.toMatch(/^Verdict: Identical/m);
  }
  expect(html).not.toContain('<img');
}
