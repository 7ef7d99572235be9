import type { PropChanges, WarehouseFields } from "~/dev/seed/Account";

export interface DemoProp extends PropChanges {
  /** The name of a Fluent Emoji. */
  artwork: string;
  name: string;
  decor?: string;
  actor?: string;
  dueInDays?: number;
  photoCount?: number;
}

export interface DemoWarehouse extends WarehouseFields {
  name: string;
  dueInDays?: number;
  props: DemoProp[];
}

export const PRODUCTION_NAME = "The Midnight Hotel";

const LOBBY = "Hotel lobby";
const BAR = "Jazz bar";
const ROOM = "Room 214";
const OFFICE = "Detective's office";
export const DECOR_NAMES = [LOBBY, BAR, ROOM, OFFICE];

const CONCIERGE = "The Concierge";
const DETECTIVE = "The Detective";
const SINGER = "The Singer";
export const ACTOR_NAMES = [CONCIERGE, DETECTIVE, SINGER];

const STAGE = "On set";
const TRUCK = "Prop truck, shelf 2";
const CAGE = "Lock-up cage";
const CART = "Standby cart";

// prettier-ignore
export const WAREHOUSES: DemoWarehouse[] = [
  {
    name: "Harbor Prop House", colorIndex: 1, iconIndex: 4, dueInDays: 2, contactPhone: "+1 818 555 0142", address: "1200 Harbor Street, Los Angeles, CA",
    props: [
      { artwork: "couch-and-lamp", name: "Velvet sofa and floor lamp", decor: LOBBY, currentLocation: STAGE, replacementValue: "2400.00", photoCount: 3, note: "Hero piece. Keep the lamp shade wrapped between setups." },
      { artwork: "chair", name: "Café chair", decor: BAR, currentLocation: STAGE, replacementValue: "180.00" },
      { artwork: "bed", name: "Double bed", decor: ROOM, currentLocation: STAGE, replacementValue: "1650.00", photoCount: 2 },
      { artwork: "mantelpiece-clock", name: "Walnut mantel clock", decor: LOBBY, currentLocation: CAGE, replacementValue: "1250.50", photoCount: 3, note: "Hands stay at 11:40 for scenes 12 to 18. The key is taped under the base." },
      { artwork: "bellhop-bell", name: "Brass desk bell", decor: LOBBY, actor: CONCIERGE, currentLocation: CART, replacementValue: "95.00", photoCount: 2 },
      { artwork: "telephone", name: "Red desk telephone", decor: LOBBY, actor: CONCIERGE, currentLocation: STAGE, replacementValue: "220.00" },
      { artwork: "mirror", name: "Gilt oval mirror", decor: ROOM, currentLocation: TRUCK, replacementValue: "780.00", isDamaged: true, photoCount: 2, note: "Corner of the frame chipped during the company move. The house has been told." },
      { artwork: "framed-picture", name: "Landscape in oils", decor: LOBBY, currentLocation: STAGE, replacementValue: "640.00", dueInDays: 9 },
      { artwork: "amphora", name: "Terracotta amphora", decor: LOBBY, status: "missing", replacementValue: "410.00", note: "Last seen by the loading dock after the night shoot." },
      { artwork: "radio", name: "Transistor radio", decor: ROOM, currentLocation: TRUCK, replacementValue: "340.00" },
      { artwork: "television", name: "Portable television", decor: ROOM, status: "returned" },
      { artwork: "file-cabinet", name: "Two-drawer filing cabinet", decor: OFFICE, currentLocation: STAGE },
      { artwork: "globe-showing-americas", name: "Library globe", decor: OFFICE, status: "returned" },
      { artwork: "balance-scale", name: "Apothecary scales", decor: OFFICE, currentLocation: CAGE },
      { artwork: "teapot", name: "Porcelain teapot", decor: ROOM, actor: SINGER, currentLocation: CART, replacementValue: "130.00", isDamaged: true, note: "Hairline crack in the spout." },
      { artwork: "door", name: "Panelled door, room 214", decor: ROOM, currentLocation: STAGE },
    ],
  },
  {
    name: "Backline Rentals", colorIndex: 8, iconIndex: 7, dueInDays: -3, contactPhone: "+1 323 555 0177", address: "48 Canyon Avenue, Burbank, CA",
    props: [
      { artwork: "saxophone", name: "Tenor saxophone", decor: BAR, currentLocation: CAGE, replacementValue: "3200.00", photoCount: 2, note: "Insured separately. Travels in its own case." },
      { artwork: "trumpet", name: "Brass trumpet", decor: BAR, currentLocation: CAGE, replacementValue: "900.00" },
      { artwork: "violin", name: "Violin", decor: BAR, status: "missing", replacementValue: "1800.00", note: "The case came back empty from the second unit." },
      { artwork: "studio-microphone", name: "Ribbon microphone", decor: BAR, actor: SINGER, currentLocation: CART, replacementValue: "1100.00" },
      { artwork: "accordion", name: "Button accordion", decor: BAR, currentLocation: TRUCK },
      { artwork: "drum", name: "Snare drum", decor: BAR, status: "returned" },
      { artwork: "banjo", name: "Five-string banjo", decor: BAR, status: "returned" },
      { artwork: "mirror-ball", name: "Mirror ball", decor: BAR, currentLocation: STAGE },
    ],
  },
  {
    name: "Hand Prop Truck", colorIndex: 6, iconIndex: 1,
    props: [
      { artwork: "luggage", name: "Travelling case", decor: LOBBY, actor: SINGER, currentLocation: TRUCK, photoCount: 2 },
      { artwork: "briefcase", name: "Leather briefcase", decor: OFFICE, actor: DETECTIVE, currentLocation: TRUCK, replacementValue: "260.00", note: "The left clasp sticks. Use the double for the stunt." },
      { artwork: "old-key", name: "Key to room 214", decor: ROOM, actor: CONCIERGE, status: "missing", replacementValue: "45.00" },
      { artwork: "magnifying-glass-tilted-left", name: "Magnifying glass", decor: OFFICE, actor: DETECTIVE, currentLocation: CART },
      { artwork: "flashlight", name: "Night porter's torch", decor: LOBBY, actor: CONCIERGE, currentLocation: CART },
      { artwork: "newspaper", name: "Evening newspaper", decor: LOBBY, actor: DETECTIVE, currentLocation: CART, note: "Cleared artwork, six copies." },
      { artwork: "camera", name: "Press camera", decor: OFFICE, actor: DETECTIVE, currentLocation: CAGE, replacementValue: "520.00" },
      { artwork: "fountain-pen", name: "Fountain pen", decor: LOBBY, actor: CONCIERGE, currentLocation: CART },
      { artwork: "ledger", name: "Guest register", decor: LOBBY, actor: CONCIERGE, currentLocation: STAGE },
      { artwork: "closed-umbrella", name: "Furled umbrella", decor: LOBBY, status: "returned" },
      { artwork: "compass", name: "Pocket compass", actor: DETECTIVE, currentLocation: TRUCK },
      { artwork: "toolbox", name: "" },
    ],
  },
  {
    name: "Stage B", colorIndex: 2, iconIndex: 10,
    props: [
      { artwork: "cocktail-glass", name: "Martini glasses, set of 12", decor: BAR, currentLocation: STAGE, replacementValue: "144.00", isDamaged: true, note: "Two broken in the fight scene." },
      { artwork: "tumbler-glass", name: "Whisky tumbler", decor: BAR, actor: DETECTIVE, currentLocation: STAGE },
      { artwork: "bottle-with-popping-cork", name: "Champagne bottle", decor: BAR, currentLocation: STAGE },
      { artwork: "candle", name: "Candlestick", decor: ROOM, currentLocation: STAGE },
      { artwork: "books", name: "Cloth-bound books", decor: OFFICE, currentLocation: STAGE },
      { artwork: "alarm-clock", name: "Twin-bell alarm clock", decor: ROOM, actor: SINGER, currentLocation: STAGE },
      { artwork: "hourglass-done", name: "Hourglass", decor: OFFICE, status: "returned" },
      { artwork: "film-projector", name: "16 mm projector", decor: OFFICE, currentLocation: TRUCK, replacementValue: "690.00" },
      { artwork: "trophy", name: "Boxing trophy", decor: OFFICE, status: "returned" },
      { artwork: "telescope", name: "Brass telescope", decor: ROOM, status: "returned" },
      { artwork: "nesting-dolls", name: "Étagère ornaments", decor: ROOM, currentLocation: STAGE },
      { artwork: "teddy-bear", name: "Teddy bear", decor: ROOM, status: "missing", replacementValue: "60.00" },
      { artwork: "red-paper-lantern", name: "" },
    ],
  },
  {
    name: "Greens Nursery", colorIndex: 4, iconIndex: 3, dueInDays: 16, contactPhone: "+1 626 555 0119",
    props: [
      { artwork: "potted-plant", name: "Potted fig", decor: LOBBY, currentLocation: STAGE, note: "Water on Mondays and Thursdays." },
      { artwork: "bouquet", name: "Dressing-room bouquet", decor: BAR, actor: SINGER, currentLocation: CART },
      { artwork: "cactus", name: "Window cactus", decor: OFFICE, currentLocation: STAGE },
      { artwork: "sunflower", name: "Silk sunflowers", decor: ROOM, status: "returned" },
      { artwork: "basket", name: "Wicker basket", decor: LOBBY, status: "returned" },
    ],
  },
  {
    name: "Costume Store", colorIndex: 9, iconIndex: 11,
    props: [
      { artwork: "top-hat", name: "Doorman's top hat", decor: LOBBY, actor: CONCIERGE, currentLocation: TRUCK, replacementValue: "310.00" },
      { artwork: "womans-hat", name: "Straw sun hat", decor: ROOM, actor: SINGER, currentLocation: TRUCK },
      { artwork: "handbag", name: "Evening bag", decor: BAR, actor: SINGER, currentLocation: CAGE, replacementValue: "275.00" },
      { artwork: "glasses", name: "Reading glasses", decor: OFFICE, actor: DETECTIVE, currentLocation: CART },
      { artwork: "watch", name: "Wristwatch", actor: DETECTIVE, status: "returned" },
    ],
  },
];

export const UNASSIGNED_PROPS: DemoProp[] = [
  {
    artwork: "crystal-ball",
    name: "Crystal ball",
    decor: BAR,
    currentLocation: TRUCK,
    note: "No tag. Which house is this from?",
  },
];
