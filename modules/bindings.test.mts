import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { describe, test } from 'node:test';

// No compiler sees both sides of the bridge, so their sources are held against each other here.

const at = (path) => new URL(path, import.meta.url);
const read = (path) => readFileSync(at(path), 'utf8');
const found = (text, pattern) => [...new Set([...text.matchAll(pattern)].map((m) => m[1]))].sort();
const kotlinFile = (folder, name) =>
  `${folder}/android/src/main/java/${name.replaceAll('.', '/')}.kt`;

const TYPES = { Int: 'number', Double: 'number', String: 'string', ByteArray: 'Uint8Array' };

function signature(name, isAsync, parameters = '') {
  const types = [...parameters.matchAll(/: (\w+)/g)]
    .map(([, type]) => TYPES[type] ?? type)
    .filter((type) => type !== 'Promise');
  return `${isAsync ? 'async ' : ''}${name}(${types.join(', ')})`;
}

const folders = readdirSync(at('.')).filter((name) => name.startsWith('myna-'));

test('finds the native modules', () => {
  assert.ok(folders.includes('myna-serial'));
});

for (const folder of folders) {
  describe(folder, () => {
    const [className] = JSON.parse(read(`${folder}/expo-module.config.json`)).android.modules;
    const kotlin = read(kotlinFile(folder, className));
    const wrapper = read(`${folder}/index.ts`);
    const [, events = '', methods] = wrapper.match(
      /extends NativeModule(?:<\{(.*?)\n\}>)? \{(.*?)\n\}/s,
    );

    test('is the class that autolinking names, under the name that the wrapper asks for', () => {
      const [inPackage] = found(kotlin, /^package (\S+)/gm);
      assert.equal(`${inPackage}.${found(kotlin, /^class (\w+) : Module/gm)}`, className);
      assert.equal(
        kotlin.match(/\bName\("(\w+)"\)/)[1],
        wrapper.match(/requireNativeModule<\w+>\('(\w+)'\)/)[1],
      );
    });

    test('has the functions and argument types that the wrapper declares', () => {
      const defined = [
        ...kotlin.matchAll(/(Async)?Function(?:<\w+>)?\("(\w+)"\) \{(?: ([\w:, ]+) ->)?/g),
      ].map(([, isAsync, name, parameters]) => signature(name, isAsync, parameters));
      const declared = [...methods.matchAll(/(\w+)\((.*?)\): (Promise)?/g)].map(
        ([, name, parameters, isAsync]) => signature(name, isAsync, parameters),
      );
      assert.notEqual(declared.length, 0);
      assert.deepEqual(defined.sort(), declared.sort());
    });

    test('declares and sends the events and fields that the wrapper expects', () => {
      const declared = kotlin.match(/\bEvents\((.*?)\)/s)?.[1] ?? '';
      assert.deepEqual(found(declared, /"(\w+)"/g), found(events, /(\w+)\(/g));

      const shapes = (text, pattern) =>
        new Set([...text.matchAll(pattern)].map(([, name, field = '']) => `${name}(${field})`));
      assert.deepEqual(
        shapes(kotlin, /sendEvent\("(\w+)"(?:, mapOf\("(\w+)")?/g),
        shapes(events, /(\w+)\((?:event: \{ (\w+))?/g),
      );
    });
  });
}

test('every service in a manifest has its class', () => {
  const files = folders.flatMap((folder) =>
    found(
      read(`${folder}/android/src/main/AndroidManifest.xml`),
      /<service\s+android:name="(.+?)"/g,
    ).map((name) => kotlinFile(folder, name)),
  );
  assert.equal(files.length, 2);
  for (const file of files) assert.ok(existsSync(at(file)), file);
});

test('the notice has the same fields in Kotlin as in its port', () => {
  const record = read(kotlinFile('myna-service', 'app.myna.service.Notice'));
  const port = read('../src/ports/system.ts').match(/interface Notice \{(.*?)\}/s)[1];
  assert.deepEqual(
    found(record, /@Field val (.+),/g).map((field) =>
      field.replace('String', 'string').replace('?', ' | null'),
    ),
    found(port, /^ {2}(\w+: .+);/gm),
  );
});
