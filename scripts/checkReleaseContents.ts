/** Fails if the exported phone bundles or the production binary contain development code. Run it after build:phone. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const UNSHIPPED_APP_SOURCE = /^\/(dev|test|e2e|benchmark)\/|\/node_modules\/(react-dom|react-native-web|leaflet)\//;
const UNSHIPPED_GO_PACKAGE = /^headland\/(dev|internal\/servertest)\b/;

function listBundleSources(platform: string): string[] {
    const bundleDirectory = path.join('dist/phone/_expo/static/js', platform);
    return readdirSync(bundleDirectory)
        .filter((fileName) => fileName.endsWith('.map'))
        .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources);
}

function listBinaryPackages(): string[] {
    return execFileSync('go', ['-C', 'server', 'list', '-deps', './cmd/headland'], { encoding: 'utf8' })
        .trim()
        .split('\n');
}

function checkContents(artifactName: string, modules: string[], entryModule: string, forbiddenPattern: RegExp): void {
    // The entry module shows that the names have the form that forbiddenPattern expects.
    if (!modules.includes(entryModule)) throw new Error(`${artifactName} does not list its entry ${entryModule}`);
    const forbiddenModules = modules.filter((name) => forbiddenPattern.test(name));
    if (forbiddenModules.length > 0) throw new Error(`${artifactName} contains ${forbiddenModules.join(', ')}`);
    console.log(`${artifactName}: none of its ${modules.length} modules is development code`);
}

checkContents('iOS bundle', listBundleSources('ios'), '/index.ts', UNSHIPPED_APP_SOURCE);
checkContents('Android bundle', listBundleSources('android'), '/index.ts', UNSHIPPED_APP_SOURCE);
checkContents('Server binary', listBinaryPackages(), 'headland/cmd/headland', UNSHIPPED_GO_PACKAGE);
