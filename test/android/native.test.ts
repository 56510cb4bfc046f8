import { readFileSync } from 'node:fs';
import { samesumNative } from './standins/samesumNative';

// No compiler checks TypeScript's view of the Kotlin module, so this compares the two sources.

const source = (file: string) =>
  readFileSync(`${__dirname}/../../modules/samesum-native/${file}`, 'utf8');

const kotlin = source('android/src/main/java/app/samesum/nativemodule/SamesumNativeModule.kt');
const typescript = source('index.ts');

const TYPES = {
  Boolean: 'boolean',
  ByteArray: 'Uint8Array',
  Double: 'number',
  Int: 'number',
  'List<String>': 'string[]',
  String: 'string',
  'String?': 'string | null',
  Uri: 'string'
};

const functions = [
  ...kotlin.matchAll(/AsyncFunction\S*\("(\w+)"\)[^{]*\{(?: ([\w:?<>, ]+) ->)?/g)
].map(([, name, parameters = '']) => ({
  name,
  parameters: parameters.replace(/: ([\w?<>]+)/g, (_, type) => `: ${TYPES[type]}`)
}));

test('TypeScript declares the name, constant and functions that Kotlin defines', () => {
  const declared = [...typescript.matchAll(/^ {2}(\w+)\(([^)]*)\): Promise</gm)];
  expect(
    declared.map(([, name, list]) => ({ name, parameters: list.trim().replace(/\s+/g, ' ') }))
  ).toEqual(functions);
  expect(typescript).toContain(`('${/Name\("(\w+)"\)/.exec(kotlin)[1]}')`);
  expect(typescript).toContain(`readonly ${/Constant\("(\w+)"\)/.exec(kotlin)[1]}:`);
});

test('the stand-in has the same functions', () => {
  const standIn = Object.entries(samesumNative({}, {})).map(([name, body]) => [name, body.length]);
  expect(standIn).toEqual(
    functions.map(each => [each.name, each.parameters.split(':').length - 1])
  );
});
