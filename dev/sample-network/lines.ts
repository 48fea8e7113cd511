import type {
  Direction,
  HeadwayBand,
  MinibusRegion,
  OperatorId,
} from '@/features/catalog/domain/models';

import type { SampleLocationId } from './locations';
import {
  createDayTimetable,
  MINIBUS_TIMETABLE,
  MORNING_PEAK_TIMETABLE,
  NIGHT_TIMETABLE,
} from './timetables';

/** A stop, or a bend in the road. */
export type Waypoint = SampleLocationId | readonly [lat: number, lng: number];

/** A real route number with an abridged stop list and invented headways. */
export interface SampleLine {
  readonly number: string;
  /** Two operators run a joint route. */
  readonly operatorIds: readonly OperatorId[];
  readonly minibus?: {
    readonly routeId: string;
    readonly region: MinibusRegion;
  };
  /** Lines that share a road list it the same way, and so share its stops. */
  readonly waypoints: readonly Waypoint[];
  /** The direction of `waypoints`, and of their reverse on a two-way line. */
  readonly directions: readonly [Direction, Direction?];
  /** The full fare, and the fare of the last third of the route. */
  readonly fares?: readonly [fullFare: number, sectionFare: number];
  readonly timetable: readonly HeadwayBand[];
}

// prettier-ignore
const ROADS = {
  kowloonCityToMongKok: ['hauWongRoad', 'laSalleRoad', 'earlStreet', 'knightStreet', 'diocesanBoys', 'heepWohSchool', 'flowerMarket', [22.324, 114.1684]],
  meiFooToMongKok: ['meiFoo', [22.3366, 114.146], 'laiChiKokStation', [22.3386, 114.1515], 'cheungShaWan', 'yenChowStreet', 'mapleStreet', [22.3265, 114.1678], 'policeStation'],
  mongKokToStarFerry: ['nelsonStreet', 'soyStreet', 'wingSingLane', 'cheongLokStreet', 'jordan', 'kowloonMosque', 'middleRoad', [22.2948, 114.1724], 'culturalCentre', 'starFerry'],
  tungChungToTsingYi: [[22.296, 113.96], [22.303, 113.985], [22.32, 114.018], 'lantauLink', [22.3425, 114.055], [22.3535, 114.082], [22.356, 114.093]],
  tuenMunToMeiFoo: [[22.374, 113.995], 'tuenMunRoad', [22.366, 114.045], [22.371, 114.07], [22.376, 114.105], [22.36, 114.125], [22.341, 114.132]],
} as const satisfies Record<string, readonly Waypoint[]>;

// prettier-ignore
export const SAMPLE_LINES: readonly SampleLine[] = [
  {
    number: '1',
    operatorIds: ['kmb'],
    waypoints: ['chukYuen', [22.3425, 114.1905], 'morsePark', 'lokFu', [22.331, 114.1878], ...ROADS.kowloonCityToMongKok, ...ROADS.mongKokToStarFerry],
    directions: ['out', 'in'],
    fares: [6.7, 5.8],
    timetable: createDayTimetable(9),
  },
  {
    number: '1A',
    operatorIds: ['kmb'],
    waypoints: ['sauMauPing', 'sauMingHouse', [22.315, 114.2335], 'hiuLaiCourt', [22.3201, 114.2277], 'woLokEstate', 'yueManSquare', [22.3128, 114.2238], 'millenniumCity', [22.3165, 114.2157], 'ngauTauKok', 'kowloonBay', [22.3275, 114.2132], 'kaiYipEstate', 'richlandGardens', [22.3348, 114.204], 'rhythmGarden', [22.3343, 114.1995], 'sanPoKong', [22.3288, 114.1928], 'kowloonCity', ...ROADS.kowloonCityToMongKok, ...ROADS.mongKokToStarFerry],
    directions: ['out', 'in'],
    fares: [8.2, 5.8],
    timetable: createDayTimetable(6),
  },
  {
    number: '2',
    operatorIds: ['kmb'],
    waypoints: ['soUk', [22.3394, 114.1606], 'cheungShaWan', 'yenChowStreet', 'mapleStreet', [22.3265, 114.1678], 'buteStreet', ...ROADS.mongKokToStarFerry],
    directions: ['in', 'out'],
    fares: [5.6, 5.6],
    timetable: createDayTimetable(12),
  },
  {
    number: '6',
    operatorIds: ['kmb'],
    waypoints: ['laiChiKok', [22.339, 114.1403], ...ROADS.meiFooToMongKok, 'buteStreet', ...ROADS.mongKokToStarFerry],
    directions: ['in', 'out'],
    fares: [5.8, 5.8],
    timetable: createDayTimetable(7),
  },
  {
    number: '67X',
    operatorIds: ['kmb'],
    waypoints: ['siuHong', [22.403, 113.979], 'tuenMunCentre', ...ROADS.tuenMunToMeiFoo, ...ROADS.meiFooToMongKok, [22.3202, 114.1692], 'fifeStreet', [22.3207, 114.172], 'mongKokEast'],
    directions: ['out', 'in'],
    fares: [14.6, 7.2],
    timetable: createDayTimetable(8),
  },
  {
    number: '104',
    operatorIds: ['kmb', 'ctb'],
    waypoints: ['pakTin', [22.3342, 114.1677], 'shekKipMei', [22.3316, 114.1718], 'taiHangTung', [22.3268, 114.1722], 'heepWohSchool', [22.324, 114.1684], 'argyleCentre', 'shantungStreet', 'pittStreet', 'wingSingLane', [22.3093, 114.1712], 'labourTribunal', [22.3066, 114.1762], 'polytechnic', [22.3048, 114.1806], 'crossHarbourTunnel', [22.299, 114.1805], [22.2842, 114.1826], 'elizabethHouse', [22.2797, 114.177], 'luardRoad', 'methodistHouse', [22.2777, 114.1675], 'pacificPlace', 'bankOfChina', [22.2803, 114.16], 'landmark', [22.2845, 114.155], [22.2848, 114.152], 'sheungWan', 'centreStreet', [22.2859, 114.136], 'shekTongTsui', [22.2833, 114.13], 'kennedyTown'],
    directions: ['in', 'out'],
    fares: [12.9, 7.7],
    timetable: createDayTimetable(8),
  },
  {
    number: '252B',
    operatorIds: ['kmb'],
    waypoints: ['handsomeCourt', ...ROADS.tuenMunToMeiFoo, ...ROADS.meiFooToMongKok, 'nelsonStreet', 'wingSingLane', 'jordan', 'middleRoad'],
    directions: ['out'],
    fares: [15.4, 7.2],
    timetable: MORNING_PEAK_TIMETABLE,
  },
  {
    number: '281A',
    operatorIds: ['kmb'],
    waypoints: ['kwongYuen', [22.3815, 114.208], 'cityOne', [22.376, 114.194], [22.362, 114.18], [22.345, 114.1786], 'kowloonTong', [22.3272, 114.1786], 'faHuiPark', [22.3267, 114.168], 'poplarStreet', [22.324, 114.1684], 'shantungStreet', 'pittStreet', 'jordan', [22.3032, 114.1718], [22.3028, 114.165], 'kowloonStation'],
    directions: ['out', 'in'],
    fares: [9, 6.4],
    timetable: createDayTimetable(10),
  },
  {
    number: 'A41',
    operatorIds: ['lwb'],
    waypoints: ['airport', [22.298, 113.935], ...ROADS.tungChungToTsingYi, [22.338, 114.11], [22.326, 114.12], [22.333, 114.143], 'tsingShaHighway', [22.37, 114.176], 'taiWai', [22.3765, 114.1865], 'shaTin', [22.3825, 114.196], 'cityOne', 'shekMun'],
    directions: ['in', 'out'],
    fares: [23.4, 6.9],
    timetable: createDayTimetable(15),
  },
  {
    number: 'A21',
    operatorIds: ['ctb'],
    waypoints: ['airport', [22.298, 113.935], ...ROADS.tungChungToTsingYi, [22.338, 114.11], [22.326, 114.12], [22.333, 114.143], 'namCheong', [22.3186, 114.1605], [22.3193, 114.1693], 'nelsonStreet', 'soyStreet', 'wingSingLane', 'jordan', 'kowloonMosque', 'middleRoad', [22.2948, 114.1724], [22.2955, 114.176], [22.301, 114.1768], 'hungHom'],
    directions: ['in', 'out'],
    fares: [34.6, 8.4],
    timetable: createDayTimetable(10),
  },
  {
    number: 'N21',
    operatorIds: ['ctb'],
    waypoints: ['airport', [22.298, 113.933], 'tungChung', ...ROADS.tungChungToTsingYi, 'tsingYi', [22.347, 114.115], [22.341, 114.132], ...ROADS.meiFooToMongKok, 'argyleCentre', ...ROADS.mongKokToStarFerry],
    directions: ['in', 'out'],
    fares: [23.8, 9.6],
    timetable: NIGHT_TIMETABLE,
  },
  {
    number: 'K12',
    operatorIds: ['mtrbus'],
    waypoints: ['taiPoMarket', [22.4462, 114.1715], [22.4495, 114.1712], 'taiPoMegaMall', 'eightlandGarden'],
    directions: ['out', 'in'],
    timetable: createDayTimetable(5),
  },
  {
    number: '1A',
    operatorIds: ['gmb'],
    minibus: { routeId: '2002355', region: 'NT' },
    waypoints: ['saiKung', [22.374, 114.264], 'hebeHaven', [22.3597, 114.2525], [22.3423, 114.2573], [22.3437, 114.2537], 'pikUk', 'tsengLanShue', [22.3338, 114.221], 'choiWan', [22.3342, 114.208], 'diamondHill'],
    directions: ['out', 'in'],
    fares: [10.9, 7.2],
    timetable: MINIBUS_TIMETABLE,
  },
  {
    number: '5M',
    operatorIds: ['gmb'],
    minibus: { routeId: '2003537', region: 'KLN' },
    waypoints: ['hokYuLane', [22.3182, 114.176], 'soaresAvenue', [22.3202, 114.1742], 'argyleStreet', [22.3193, 114.1694], 'nelsonStreet', [22.3174, 114.1698], [22.3179, 114.172], [22.3165, 114.1735], 'waterlooRoad', [22.3182, 114.176], 'hokYuLane'],
    directions: ['out'],
    fares: [6.2, 6.2],
    timetable: MINIBUS_TIMETABLE,
  },
  {
    number: '12A',
    operatorIds: ['gmb'],
    minibus: { routeId: '2002331', region: 'KLN' },
    waypoints: ['mongKokEast', [22.3198, 114.1724], 'argyleStreet', [22.3187, 114.166], 'tongMiRoad', [22.3212, 114.165], [22.3213, 114.1623], 'cosmopolitan'],
    directions: ['out', 'in'],
    fares: [5.7, 5.7],
    timetable: MINIBUS_TIMETABLE,
  },
  {
    number: '30A',
    operatorIds: ['gmb'],
    minibus: { routeId: '2000996', region: 'KLN' },
    waypoints: ['chakOn', [22.3389, 114.1666], 'pakTin', [22.3309, 114.1662], [22.3265, 114.1678], 'policeStation', [22.3202, 114.1692], 'fifeStreet'],
    directions: ['out', 'in'],
    fares: [8.2, 5.5],
    timetable: MINIBUS_TIMETABLE,
  },
];
