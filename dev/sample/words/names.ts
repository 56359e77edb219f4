import { list } from './tables';

export const CATEGORY_NAMES = list(`
  Tractors, Livestock, Fencing, Irrigation, Hay and silage, Harvesting,
  Tillage and seeding, Spraying, Grain handling, Seed and agronomy,
  Farm technology, Water tanks, Sheep and wool, Animal health and feed,
  Horses and dogs, Utes and bikes, Trucks and trailers, Earthmoving,
  Sheds and buildings, Tools and workshop, Parts and tyres, Solar and energy,
  Finance and insurance, Education and careers, Health and community,
  Camping and outdoors, Home and garden, Clothing, Food and wine,
  Gifts and crafts`);

export const WILDLIFE = list(`
  Apostlebird, Applebox, Avocet, Babbler, Bandicoot, Banksia, Bettong, Bilby,
  Bimble, Bittern, Blackbutt, Bluebush, Boobook, Boronia, Bottlebrush, Brolga,
  Bronzewing, Budda, Butcherbird, Callitris, Canegrass, Casuarina, Chough,
  Cooba, Coolabah, Corella, Cumbungi, Currawong, Cypress, Dianella, Darter,
  Dogwood, Dotterel, Dunnart, Eaglehawk, Echidna, Egret, Emu, Eumong, Fantail,
  Finch, Firetail, Frogmouth, Galah, Gecko, Gidgee, Goanna, Goshawk, Grevillea,
  Hakea, Heron, Honeyeater, Hopbush, Ibis, Indigo, Ironwood, Jabiru, Jacana,
  Jarrah, Kestrel, Kingfisher, Kite, Kunzea, Lapwing, Leopardwood, Lignum,
  Lomandra, Lorikeet, Magpie, Manna, Messmate, Mopoke, Mulga, Myall, Nardoo,
  Needlewood, Nightjar, Numbat, Oriole, Osprey, Owlet, Paperbark, Pardalote,
  Peppercorn, Pipit, Plover, Quail, Quandong, Quarrion, Quoll, Redgum, Rosella,
  Rosewood, Saltbush, Sandalwood, Sheoak, Spinifex, Spoonbill, Stringybark,
  Tallowwood, Teal, Thornbill, Triller, Turpentine, Treecreeper, Tussock,
  Wagtail, Wallaroo, Warbler, Wedgetail, Whistler, Wilga, Wombat, Wren, Yabby,
  Yarran, Yellowbox, Yorrell, Zamia`);

export const LANDFORMS = list(`
  Creek, Ridge, Plains, Downs, Flat, Hill, Valley, Springs, Bend, Crossing, Gap,
  Park, Gully, Range, Rise, Lagoon, Reach, Junction`);

/** Joined, these make the district's townships: Ashmere, Harrowvale. */
export const TOWN_STARTS = list(`
  Alder, Amber, Arden, Ash, Avon, Barrow, Bex, Birch, Bram, Brock, Calder, Carra,
  Clare, Cran, Dal, Darra, Dun, Eden, Elder, Elm, Esk, Ever, Fair, Fern, Fox,
  Garra, Gil, Glen, Harrow, Haw, Hazel, Hol, Ingle, Inver, Ivy, Jasper, Jerra,
  Kel, Ken, Kil, Lang, Lark, Lin, Lock, Marl, Merri, Mill, Moor, Nether, Nor,
  Oak, Orms, Otter, Over, Pem, Pen, Quarry, Raven, Rock, Rush, Sel, Stan, Stone,
  Tarra, Thorn, Tor, Ulla, Upper, Vale, Verra, Wex, Whit, Wyn, Yarra, York`);

export const TOWN_ENDS = list(`
  mere, brook, ford, leigh, bury, field, dale, wick, burn, hurst, mont, stead,
  worth, combe, bank, wood`);

/** Joined, these make brands: Duraspan, Terrakon. */
export const BRAND_STARTS = list(`
  Acrel, Aldo, Arvo, Brenna, Bulla, Cenda, Corvo, Darro, Drava, Eldo, Farro,
  Fenna, Gorra, Halda, Hekta, Ildra, Jorra, Kelva, Kurra, Loama, Lundo, Marro,
  Mulla, Norva, Orba, Osta, Padda, Quilla, Ruddo, Sarva, Stura, Tavo, Tilla,
  Torqa, Ulvo, Varra, Welda, Wexa, Yarda, Zelko`);

export const BRAND_ENDS = list(`
  span, kon, trek, dyne, vek, lok, mark, forge, ron, rig, dex, vane, lyn, bilt`);
