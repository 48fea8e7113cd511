import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createDraft } from '@/features/journeys/domain/draft';
import { MAX_JOURNEY_COUNT } from '@/features/journeys/domain/journey-list';

import { createFakeDependencies } from '../../dev/create-fake-dependencies';
import { getRouteNumbers } from '../support/countdown-chips';
import {
  listJourneyNames,
  pickStop,
  tapButton,
  typeText,
} from '../support/journey-actions';
import { createLegs } from '../support/journey-network';
import { pressMapMarker } from '../support/map';
import { advanceTime, renderApp } from '../support/render-app';

const QUERY_LABEL = 'Stop name or route number';
const LEG = ['kmb-1A-out-1', 7, 20] as const;

/** Opens the builder from Home, with `legCount` legs in the draft. */
async function openBuilder(legCount = 0, options = {}) {
  const app = await renderApp(options);
  const { catalogStore, draftStore } = app.stores;
  const legs = createLegs(
    catalogStore.getState().catalog,
    ...Array(legCount).fill(LEG)
  );
  await act(() =>
    draftStore.getState().setDraft(createDraft({ id: 'draft', legs }))
  );
  await tapButton('New journey');
  return app;
}

async function openNameForm() {
  const app = await openBuilder(1);
  await tapButton('Save journey');
  return app;
}

/** Android's back button and the iOS swipe send this same action. */
async function goBackWithSystem() {
  act(() => router.back());
  await advanceTime(500);
}

function expectOrigin(stopName) {
  expect(
    screen.getByRole('button', { name: `From, ${stopName}` })
  ).toBeOnTheScreen();
}

describe('stop picker', () => {
  it.each(['nelson street', ' ＮＥＬＳＯＮ  street ', '奶路臣街'])(
    'finds a stop by the name %j',
    async (query) => {
      await openBuilder();
      await tapButton(/^From,/);

      await typeText(QUERY_LABEL, query);
      await tapButton(/^Nelson Street/);

      expectOrigin('Nelson Street, Mong Kok');
    }
  );

  it('offers nearby stops before anything is typed', async () => {
    await openBuilder();
    await tapButton(/^From,/);

    await tapButton(/^Shantung Street/);

    expectOrigin('Shantung Street, Mong Kok');
  });

  it('picks a stop from a route', async () => {
    await openBuilder();
    await tapButton(/^From,/);

    await typeText(QUERY_LABEL, '１ａ');
    await tapButton(/1A to Star Ferry/);
    await tapButton('Hiu Lai Court', 'radio');

    expectOrigin('Hiu Lai Court');
  });

  it('picks a stop on the map', async () => {
    const { stores } = await openBuilder();
    await tapButton(/^From,/);

    await tapButton('Choose on the map');
    await pressMapMarker(
      stores.catalogStore.getState().catalog.getStop('kmb-landmark1')
    );
    await tapButton('Choose this stop');

    expectOrigin('The Landmark');
  });

  it('says what to try when nothing matches', async () => {
    await openBuilder();
    await tapButton(/^From,/);

    await typeText(QUERY_LABEL, 'zzz (');

    expect(screen.getByText('No stop or route matches')).toBeOnTheScreen();
  });

  it('offers search and the map without location', async () => {
    const dependencies = createFakeDependencies();
    dependencies.locationProvider.permission = 'denied';
    await openBuilder(0, { dependencies });

    await tapButton(/^From,/);

    expect(screen.getByText('Search for a stop')).toBeOnTheScreen();
    expect(screen.getByText('Choose on the map')).toBeOnTheScreen();
  });

  it('keeps the query on the way back from a route', async () => {
    await openBuilder();
    await tapButton(/^From,/);
    await typeText(QUERY_LABEL, '1A');
    await tapButton(/1A to Star Ferry/);

    await goBackWithSystem();

    expect(screen.getByLabelText(QUERY_LABEL)).toHaveDisplayValue('1A');
  });
});

describe('legs', () => {
  it('offers the route that reaches the destination first', async () => {
    await openBuilder();

    await pickStop(/^From,/, 'Nelson Street');
    await pickStop(/^To,/, 'The Landmark');

    expect(getRouteNumbers()[0]).toBe('104');
    expect(screen.getByText('Stops at The Landmark')).toBeOnTheScreen();
  });

  it('asks for a bus before saving', async () => {
    await openBuilder();

    await tapButton('Save journey');

    expect(screen.getByRole('alert')).toHaveTextContent(/at least one bus/);
  });

  it('refuses a fifth leg and keeps the four', async () => {
    await openBuilder(4);

    await tapButton('Add another bus');

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 4 buses/);
    expect(getRouteNumbers()).toHaveLength(4);
  });

  it('offers the routes between the stops of a removed leg', async () => {
    await openBuilder(1);

    await tapButton('Remove 1A');

    expect(
      screen.getByText('First bus from Kowloon Bay Station')
    ).toBeOnTheScreen();
    expect(
      screen.getByText('Stops at Nelson Street, Mong Kok')
    ).toBeOnTheScreen();
  });
});

describe('name form', () => {
  it.each([
    ['  ', /Enter a name/],
    ['家'.repeat(31), /30 characters or fewer/],
  ])('refuses the name %j and keeps it in the field', async (name, message) => {
    const { stores } = await openNameForm();

    await typeText('Name', name);
    await tapButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue(name);
    expect(listJourneyNames(stores)).toEqual([]);
  });

  it('shows a name with emoji and markup as typed', async () => {
    await openNameForm();

    await typeText('Name', '<b>返屋企</b> 👨‍👩‍👧 {{x}}');
    await tapButton('Save');

    expect(screen.getByText('<b>返屋企</b> 👨‍👩‍👧 {{x}}')).toBeOnTheScreen();
  });

  it('warns when the legs do not reach the destination', async () => {
    await openBuilder(1);
    await pickStop(/^To,/, 'The Landmark');

    await tapButton('Save journey');

    expect(screen.getByText(/ends before The Landmark/)).toBeOnTheScreen();
  });

  it('saves from the keyboard’s return key', async () => {
    const { stores } = await openNameForm();

    fireEvent(screen.getByLabelText('Name'), 'submitEditing');
    await advanceTime(500);

    expect(listJourneyNames(stores)).toEqual(['Nelson Street, Mong Kok']);
  });

  it('saves once on a double tap', async () => {
    const { stores } = await openNameForm();
    const button = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime(500);

    expect(listJourneyNames(stores)).toHaveLength(1);
  });

  it('reports a failed write and keeps the name', async () => {
    const { dependencies } = await openNameForm();
    await typeText('Name', 'Work');
    dependencies.storage.isFull = true;

    await tapButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Work');
  });

  it('saves on a second attempt after a failed write', async () => {
    const { dependencies, stores } = await openNameForm();
    dependencies.storage.isFull = true;
    await tapButton('Save');
    dependencies.storage.isFull = false;

    await tapButton('Save');

    expect(listJourneyNames(stores)).toHaveLength(1);
  });

  it('states the limit on journeys', async () => {
    const { stores } = await openNameForm();
    const { legs } = stores.draftStore.getState().draft;
    await act(async () => {
      for (let index = 0; index < MAX_JOURNEY_COUNT; index++) {
        await stores.journeysStore
          .getState()
          .saveJourney({ id: `j${index}`, name: 'Work', legs });
      }
    });

    await tapButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 50 journeys/);
  });

  it('keeps the typed name on the way back to the legs', async () => {
    await openNameForm();
    await typeText('Name', 'Gym');

    await goBackWithSystem();
    await tapButton('Save journey');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gym');
  });
});

describe('leaving', () => {
  it('does not ask while nothing has been entered', async () => {
    const { getPathname } = await openBuilder();

    await goBackWithSystem();

    expect(getPathname()).toBe('/');
  });

  it.each([
    ['the back button', () => tapButton('Back')],
    ['the system’s back action', goBackWithSystem],
  ])('asks first on %s', async (_, goBack) => {
    const { getPathname } = await openBuilder(1);

    await goBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    expect(getPathname()).toBe('/journey/new');
  });

  it.each([
    ['Discard', '/', 0],
    ['Finish later', '/', 1],
    ['Keep editing', '/journey/new', 1],
  ])(
    'answers "%s" by going to %s with %d legs kept',
    async (answer, pathname, legCount) => {
      const { getPathname, stores } = await openBuilder(1);
      await tapButton('Back');

      await tapButton(answer);

      expect(getPathname()).toBe(pathname);
      expect(stores.draftStore.getState().draft.legs).toHaveLength(legCount);
    }
  );
});

it.each(['name', 'alight', '%00'])(
  'opens an empty draft at its start for a link to the step %s',
  async (step) => {
    await renderApp({ initialUrl: `/journey/new?step=${step}` });

    expectOrigin('Choose a stop');
  }
);
