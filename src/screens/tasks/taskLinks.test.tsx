import { screen } from '@testing-library/react-native';

import { buildPlacemark } from '@test/support/buildPlacemark';
import { pressButton } from '@test/support/pressButton';
import { renderMap } from '@test/support/renderMap';
import { buildTask } from '@test/support/tasks';

const COMBINE = { id: 'combine', name: 'Lexion', kind: 'combine', colour: '#F0C35A', archived: false };
const TASKS = [buildTask(), buildTask({ id: 'diesel', title: 'Order diesel', status: 'inProgress' })];

function renderFarm() {
    return renderMap({
        placemarks: [buildPlacemark()],
        routes: { 'GET /tasks': () => ({ items: TASKS }), 'GET /farms/farm/machines': () => ({ items: [COMBINE] }) },
    });
}

test('the member sheet shows only the task that the member has in progress', async () => {
    await renderFarm();

    await pressButton(/^Tom Keller,/);

    expect(await screen.findByText('Order diesel')).toBeOnTheScreen();
    expect(screen.queryByText('Change tractor oil')).toBeNull();
});

test('a machine that is chosen in the editor is linked to the task', async () => {
    const { tasks } = await renderFarm();
    await pressButton(/^Tasks/, 'tab');
    await pressButton(/Change tractor oil/);
    await pressButton('Edit task');

    await pressButton('Link a machine');
    await pressButton(/Lexion/, 'radio');
    await pressButton('Save changes');

    expect(tasks.store.getState().tasksById.oil?.machineId).toBe('combine');
});

test('Create task here opens the editor with the placemark linked', async () => {
    await renderFarm();
    await pressButton('Places', 'tab');
    await pressButton(/^Pond drain/);

    await pressButton('Create task here');

    expect(screen.getByRole('button', { name: 'Placemark: Pond drain' })).toBeOnTheScreen();
});
