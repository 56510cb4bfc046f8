/** Runs in the page. Gives each job's stored text, and leaves only `length` letters of it, if given. */
async function records(length?: number) {
  const done = request =>
    new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
  const database = await done(indexedDB.open('samesum-history'));
  const rows = database.transaction('history', 'readwrite').objectStore('history');
  const texts = [];
  for (const key of (await done(rows.getAllKeys())).filter(key => key.includes(':job:'))) {
    texts.push(await done(rows.get(key)));
    if (length) rows.put(texts.at(-1).slice(0, length), key);
  }
  await new Promise(resolve => (rows.transaction.oncomplete = resolve));
  return texts;
}

export const storedJobs = async page =>
  (await page.evaluate(records)).map(text => JSON.parse(text));

export const damageStoredJobs = page => page.evaluate(records, 100);
