export type SampleEvent = {
  id: string;
  preserveId: string;
  title: string;
  daysFromToday: number;
  startTime: string;
  endTime: string;
  capacity: number;
  isCancelled?: boolean;
  /** The size of the party that the backend registers through the API, at most 10. */
  bookedSeats?: number;
  description: string;
};

export const SAMPLE_EVENTS: SampleEvent[] = [
  {
    id: "morning-bird-walk",
    preserveId: "heron-run",
    title: "Morning Bird Walk",
    daysFromToday: 3,
    startTime: "07:00",
    endTime: "09:00",
    capacity: 12,
    bookedSeats: 9,
    description:
      "An easy mile and a half along the creek while the birds are busiest. Beginners are welcome, and we have binoculars to lend. Meet at the kiosk.",
  },
  {
    id: "stargazing-evening",
    preserveId: "starfield-farm",
    title: "Stargazing Evening",
    daysFromToday: 4,
    startTime: "20:30",
    endTime: "22:30",
    capacity: 8,
    bookedSeats: 8,
    description:
      "A small group, three telescopes and the darkest sky we own. Bring a chair, a warm layer and a red flashlight if you have one.",
  },
  {
    id: "tree-planting-day",
    preserveId: "bluebell-bottoms",
    title: "Tree Planting Day",
    daysFromToday: 6,
    startTime: "09:00",
    endTime: "12:00",
    capacity: 40,
    bookedSeats: 6,
    description:
      "Help us put 200 sycamores, pin oaks and spicebushes along the creek bank. We supply gloves, shovels and cider. Wear boots that can get muddy.",
  },
  {
    id: "salt-marsh-walk",
    preserveId: "glasswort-marsh",
    title: "Salt Marsh at Low Tide",
    daysFromToday: 7,
    startTime: "10:00",
    endTime: "12:00",
    capacity: 15,
    isCancelled: true,
    description:
      "Cancelled while we repair the boardwalk. We will offer this walk again next month.",
  },
  {
    id: "butterfly-walk",
    preserveId: "bobolink-meadows",
    title: "Butterfly Walk",
    daysFromToday: 9,
    startTime: "10:30",
    endTime: "12:00",
    capacity: 20,
    description:
      "Learn where our butterflies spend each season, from egg and chrysalis to wing. A slow walk on mown paths that suits children of five and up.",
  },
  {
    id: "owl-prowl",
    preserveId: "heron-run",
    title: "Owl Prowl",
    daysFromToday: 12,
    startTime: "19:30",
    endTime: "21:00",
    capacity: 16,
    description:
      "We walk out without lights and listen for screech, barred and great horned owls. Dress for standing still. Please leave dogs at home.",
  },
  {
    id: "ridge-hike",
    preserveId: "hawkwatch-ridge",
    title: "Hike to the North Lookout",
    daysFromToday: 14,
    startTime: "09:00",
    endTime: "13:00",
    capacity: 18,
    bookedSeats: 4,
    description:
      "A steady, rocky climb and an hour at the top with our hawk counters. Bring lunch, water and something soft to sit on.",
  },
  {
    id: "pine-barrens-plants",
    preserveId: "cedar-water",
    title: "Plants of the Pine Barrens",
    daysFromToday: 20,
    startTime: "13:00",
    endTime: "15:30",
    capacity: 14,
    description:
      "Meet the plants that eat insects, need fire and thrive in pure sand. Two flat miles, with a hand lens for everyone.",
  },
  {
    id: "trail-work-morning",
    preserveId: "colliers-hill",
    title: "Trail Work Morning",
    daysFromToday: 27,
    startTime: "08:30",
    endTime: "12:00",
    capacity: 25,
    description:
      "Clear drains, cut back brush and repaint blazes with our stewardship crew. No experience is needed. Ages 12 and up.",
  },
];
