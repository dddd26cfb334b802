import {
  paintFlower,
  paintMountains,
  paintPlanet,
  paintRibbons,
  paintSeabird,
  paintTiles,
} from './painters.mjs';

/** Each item is a title, a price and the colours that its painter takes. */
export const COLLECTIONS = [
  {
    name: 'Horizons',
    description:
      'Mountain ranges at the edges of the day. Each ridge line is computed once and never repeats.',
    paint: paintMountains,
    items: [
      ['First Light', '0.06 ETH', '4a7fb5 f2a7a0 ffe0b5 fffbe8 27244d'],
      ['Night Pass', '1.1 ETH', '070b2e 27408f 7fb4e0 f2f8ff 060a24'],
      ['Dune Wind', '0.35 ETH', 'e8663d f59e4c ffdf91 fffbe0 4a1420'],
      ['Violet Hour', '0.28 ETH', '1d1150 8a3fb0 ff9fc0 fff0e6 170b38'],
      ['Pine Mist', '0.18 ETH', '3f9fa8 7cc9b4 eef7d4 ffffff 08302f'],
      ['Ember Ridge', '0.52 ETH', '1f0f33 c22e4c ffa55c ffeab0 1a0820'],
      ['Glacier Noon', '0.24 ETH', '2a72d6 74b8f0 e6f6ff ffffff 0e2a52'],
      ['Dusk Ridge', '0.42 ETH', '2b1f6b e0568a ffc48c fff6dc 24103d'],
    ],
  },
  {
    name: 'Currents',
    description:
      'Ribbons released into a field of flow. Each one runs until it would touch another.',
    paint: paintRibbons,
    items: [
      ['Undertow', '0.08 ETH', '0b1f3a 1fb5c9 7fe3d8 f4f1de 2a6fdb ff8a5b'],
      ['Trade Wind', '0.31 ETH', 'f4ecdc d9432f f2a93b 1f4e6b 2f9c95 22242b'],
      ['Lava Run', '0.46 ETH', '1c0d12 ff4d2e ff9a3c ffd56b b3203f'],
      ['Kelp Forest', '0.15 ETH', '0c2621 3fa66b a4d65e f0efc0 1c7268'],
      ['Sorbet', '0.22 ETH', 'fff1ec ff7a9c ffb38a 8a6fe8 52c7c0'],
      ['Jet Stream', '0.64 ETH', '1746c9 ffffff 9fd0ff ffd23f 0b1f66'],
      ['Riptide', '0.39 ETH', '15102e ff3d9a 8a4dff 2ee6d6 fff3b0'],
      ['Gold Thread', '0.85 ETH', '14130f d9a441 f5e3b0 8c6a2b f7f4ec'],
    ],
  },
  {
    name: 'Orbits',
    description: 'Portraits of eight imagined gas giants, with their rings and moons.',
    paint: paintPlanet,
    items: [
      ['Halo', '0.09 ETH', '0a0820 5b2fa8 c2562f ffd9a0 ffe3bd'],
      ['Cyan Giant', '3.5 SOL', '030d1f 0f5c8f 0f6fb0 9ff5ee c8f7ff'],
      ['Red Wanderer', '2.2 SOL', '12040c 7a1440 b01e2e ffb27a ffd0b0'],
      ['Jade Crown', '4 SOL', '03130f 0c6b5a 12805c d6f58f e8ffd0'],
      ['Amethyst', '2.8 SOL', '0b0520 a02a8f 5a2fd0 ffb3ec f0d6ff'],
      ['Ice Moon', '1.5 SOL', '050a1c 2a3f9e 4a6fd0 f0f8ff d6e4ff'],
      ['Saffron', '5.25 SOL', '0f0a14 1f4f7a c97a12 fff0a8 fff0c8'],
      ['Rose Belt', '3 SOL', '0d0a24 3a3fb0 d6407a ffe0d6 a8ecff'],
    ],
  },
  {
    name: 'Florets',
    description:
      'Night-blooming flowers in six rings of petals, with seeds set at the golden angle.',
    paint: paintFlower,
    items: [
      ['Marigold', '0.05 ETH', '1a1208 3f6b2a ff7a1a ffd93b ffe9a0'],
      ['Lotus', '0.27 ETH', '0a2430 1f8f80 ff6fa5 fff0f0 ffd65c'],
      ['Cornflower', '0.12 ETH', '0a1030 2a4f8f 3f7bff c8ecff ffe27a'],
      ['Dahlia', '0.33 ETH', '1f0614 5c1f47 e01e4f ffa07a ffe0a0'],
      ['Moonflower', '0.48 ETH', '0f1c24 2a6b66 c8dcf0 ffffff f5d061'],
      ['Aster', '0.14 ETH', '140a2b 3a3a8f 9a4dff ffb8f0 ffe066'],
      ['Succulent', '0.11 ETH', '08201f 7a3f5c 2fbf9a e0ffc8 ffb3c1'],
      ['Coral Peony', '0.36 ETH', '2a1020 2f6b5c ff6b57 ffe3c2 fff2b0'],
    ],
  },
  {
    name: 'Tessera',
    description:
      'Mosaics built from seven shapes and five colours, in the manner of modernist posters.',
    paint: paintTiles,
    items: [
      ['Primary', '240 USDT', 'f3ead6 e03a2b f5b81e 1c4fa1 1a1a1f'],
      ['Lisbon', '180 USDT', 'f7f4ea 123f94 4f8fdb f2c14e 0c2454'],
      ['Terracotta', '95 USDT', 'f5e3cb c8552d e8a062 4f6b4a 3a2420'],
      ['Arcade', '320 USDT', '1a1040 ff4f9a 3fe0d0 ffe14f 7a4dff'],
      ['Orchard', '120 USDT', 'fbf2dc 1f6b4f 9cc45a f28a30 e8483f'],
      ['Lido', '150 USDT', 'fff6ec ff8f80 ffd0b8 1fa8b0 0f4a66'],
      ['Nocturne', '410 USDT', '10162e 283a73 d9b25c f0e8d6 6f86c4'],
      ['Bubblegum', '75 USDT', 'fff0f5 ff6fa8 b89cff ffd166 3a2466'],
    ],
  },
  {
    name: 'Tern Club',
    description:
      'The Arctic tern flies from pole to pole every year. These eight dressed for the trip.',
    paint: paintSeabird,
    items: [
      ['The Deckhand', '0.75 ETH', '0f9c94 7fe0cf 1a2233 f0452f f2a81d fff3d6'],
      ['The Tourist', '0.58 ETH', 'ff7a8a ffc9a8 2a2450 ff8a1f 5a3fd0 ffe9f0'],
      ['The Captain', '1.4 ETH', '2a66d9 9fcfff 1a2233 f0452f 14244f ffd45c'],
      ['The DJ', '0.92 ETH', '4a24a8 b08aff 16122e ffb01f ff3f8f 3fe8d6'],
      ['The Explorer', '0.66 ETH', 'f2b01e ffe48f 232838 e8392b d6352b ffffff'],
      ['The Surfer', '0.49 ETH', '19b5e0 fff0a0 20304a ff5a36 0f8f6b fffbe8'],
      ['The Admiral', '2.1 ETH', 'b3243a ff9a80 1a1c2b ffb82e 1a2b57 f5c95c'],
      ['The Night Owl', '0.81 ETH', '0c3a3f 2f9c85 10161f ff6a3d c8e83f 16323a'],
    ],
  },
];
