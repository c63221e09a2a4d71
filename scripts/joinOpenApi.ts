/** Concatenates the sections of the files in server/openapi/ into server/openapi.yaml. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const fragments = readdirSync('server/openapi')
    .sort()
    .map((fileName) => readFileSync(`server/openapi/${fileName}`, 'utf8'));

function joinSections(key: string): string {
    const pattern = new RegExp(`^${key}:\\n((?:(?: .*)?\\n)*)`, 'm');
    return fragments.map((fragment) => pattern.exec(fragment)?.[1]?.replace(/^ {2}schemas:\n/, '') ?? '').join('');
}

function buildEventSchema(name: string, key: string, sender: string): string {
    const description = `The payload of each socket event that ${sender} emits.`;
    return `    ${name}:\n      type: object\n      description: ${description}\n      properties:\n${joinSections(key)}`;
}

writeFileSync(
    'server/openapi.yaml',
    [
        fragments[0]?.split(/^paths:/m)[0],
        `paths:\n${joinSections('paths')}`,
        `components:\n${joinSections('components')}`,
        buildEventSchema('ClientEvents', 'x-client-events', 'a client'),
        buildEventSchema('ServerEvents', 'x-server-events', 'the server'),
    ].join(''),
);
