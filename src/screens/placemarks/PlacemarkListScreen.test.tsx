import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Me, Placemark } from '@api/schema';
import { createReading } from '@test/fakes/location';
import { buildPlacemark } from '@test/support/buildPlacemark';
import { pressButton } from '@test/support/pressButton';
import { ADMIN, renderApp } from '@test/support/renderApp';

const MEMBER: Me = { ...ADMIN, membership: { ...ADMIN.membership!, role: 'member' } };

async function openPlaces(items: Placemark[], me = ADMIN) {
    const services = await renderApp({ me, routes: { 'GET /placemarks': () => ({ items }) } });
    await act(async () => fireEvent.press(screen.getByRole('tab', { name: 'Places' })));
    return services;
}

test('an empty list shows "No placemarks – long-press the map to add one"', async () => {
    await openPlaces([]);

    expect(screen.getByText('No placemarks – long-press the map to add one')).toBeOnTheScreen();
});

test('of 2,000 placemarks, only the nearest few are rendered', async () => {
    const placemarks = Array.from({ length: 2000 }, (_, index) =>
        buildPlacemark({ name: `Drain ${index}`, lat: 50 + index / 1000 }),
    );
    const { platform } = await openPlaces(placemarks);

    await act(() => platform.location.emitReadings([createReading({ lat: 53, lng: 0 })]));

    const titles = screen.getAllByText(/^Drain \d+$/);
    expect(titles[0]).toHaveTextContent('Drain 1999');
    expect(titles.length).toBeLessThan(30);
});

test('without a position the list says that it is sorted by name', async () => {
    await openPlaces([buildPlacemark()]);

    expect(screen.getByText('Sorted by name')).toBeOnTheScreen();
});

test('a category chip hides the other types', async () => {
    await openPlaces([buildPlacemark(), buildPlacemark({ name: 'Diesel tank', type: 'fuel' })]);

    await pressButton('Fuel', 'radio');

    expect(screen.getByText('Diesel tank')).toBeOnTheScreen();
    expect(screen.queryByText('Pond drain')).toBeNull();
});

test('Delete placemark takes effect after a confirmation', async () => {
    const { placemarks } = await openPlaces([buildPlacemark()]);
    await pressButton(/^Pond drain/);

    await pressButton('Delete placemark');
    await pressButton('Delete');

    expect(placemarks.store.getState().placemarksById).toEqual({});
});

test("a member can edit a teammate's placemark but is not offered to delete it", async () => {
    await openPlaces([buildPlacemark({ creatorId: 'tom' })], MEMBER);

    await pressButton(/^Pond drain/);

    expect(screen.getByRole('button', { name: 'Edit placemark' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete placemark' })).toBeNull();
});

test('a friend is offered no change to a shared placemark', async () => {
    await openPlaces([buildPlacemark({ farmId: 'other', creatorId: 'nina' })]);

    await pressButton(/^Pond drain/);

    expect(screen.getByText('Shared with you')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Edit placemark|Delete placemark|Create task here)$/ })).toBeNull();
});

test('the coordinates can be copied', async () => {
    const { platform } = await openPlaces([buildPlacemark({ lat: 52.418734, lng: -0.2 })]);
    await pressButton(/^Pond drain/);

    await pressButton('Copy coordinates');

    expect(platform.device.state.copiedTexts).toEqual(['52.41873, -0.20000']);
});

test('without a reading, a placemark is saved at typed coordinates', async () => {
    const { outbox } = await openPlaces([]);
    await pressButton('New placemark');
    await pressButton(/Choose on the map$/);

    fireEvent.changeText(screen.getByLabelText('Coordinates'), '52.4, 0.26');
    await pressButton('Use this position');
    await pressButton('Save placemark');

    expect(outbox.store.getState().items).toMatchObject([{ payload: { lat: 52.4, lng: 0.26 } }]);
});

test('discarding the editor removes its stored draft', async () => {
    const { placemarks } = await openPlaces([]);
    await pressButton('New placemark');
    await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), 'Gate'));
    expect(placemarks.drafts.getDraft()?.values.name).toBe('Gate');

    await pressButton('Back');
    await pressButton('Discard');

    expect(placemarks.drafts.getDraft()).toBeNull();
});
