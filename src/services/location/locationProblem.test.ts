import { findLocationProblem } from './locationProblem';

function findProblem({ access = {}, ...conditions }) {
    return findLocationProblem({
        access: {
            permission: 'granted',
            isBackgroundAllowed: true,
            isPrecise: true,
            areServicesEnabled: true,
            ...access,
        },
        isSharingOn: true,
        isOffline: false,
        hasWeakSignal: false,
        ...conditions,
    });
}

test.each([
    [null, {}],
    ['servicesDisabled', { access: { areServicesEnabled: false } }],
    ['permissionDenied', { access: { permission: 'denied' } }],
    ['permissionExpired', { access: { permission: 'undetermined' } }],
    ['approximateOnly', { access: { isPrecise: false }, hasWeakSignal: true }],
    ['foregroundOnly', { access: { isBackgroundAllowed: false } }],
    ['weakSignal', { hasWeakSignal: true }],
    ['offline', { isOffline: true }],
])('reports %s for %j', (expected, conditions) => {
    expect(findProblem(conditions)).toBe(expected);
});

test('disabled services are reported before the denial that they cause on iOS', () => {
    expect(findProblem({ access: { areServicesEnabled: false, permission: 'denied' } })).toBe('servicesDisabled');
});

test('while sharing, a denial is reported before a missing connection', () => {
    expect(findProblem({ access: { permission: 'denied' }, isOffline: true })).toBe('permissionDenied');
});

test('a user who has never shared has no problem', () => {
    const access = { permission: 'undetermined', isBackgroundAllowed: false, isPrecise: false };

    expect(findProblem({ access, isSharingOn: false })).toBeNull();
});
