import {
  createTestBand,
  createTestNetworks,
} from '../../../../tests/support/create-test-catalog';
import { packFeed, unpackFeed } from './packed-feed';

const [network] = createTestNetworks({
  stops: [
    {
      id: 'gmb-1',
      lat: 22.3,
      lng: 114.17,
      name: { en: 'Star Ferry', 'zh-Hant': '碼頭', 'zh-Hans': '码头' },
    },
    { id: 'gmb-2', lat: 22.312345, lng: 114.171234, name: '佐敦' },
  ],
  routes: [
    { id: 'gmb-20-1', stopIds: ['gmb-1', 'gmb-unrecorded', 'gmb-2'] },
    { id: 'gmb-20-2', stopIds: ['gmb-2', 'gmb-1'] },
  ],
}).map((feed) => ({
  ...feed,
  timetablesByRouteId: {
    'gmb-20-1': [createTestBand({ weekdays: [0, 6], maxHeadwayMinutes: 12 })],
  },
}));

describe('packFeed', () => {
  it('round-trips a network through JSON', () => {
    expect(unpackFeed(JSON.parse(JSON.stringify(packFeed(network))))).toEqual(
      network
    );
  });

  it('ignores the order of the lists', () => {
    const reversedNetwork = {
      ...network,
      stops: [...network.stops].reverse(),
      routes: [...network.routes].reverse(),
    };

    expect(packFeed(reversedNetwork)).toEqual(packFeed(network));
  });
});
