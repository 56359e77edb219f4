import { list, sentences, trades, type Sector } from './tables';

export const STUDS: Sector = {
  heart: 'K 942',
  frontages: [1, 1, 1, 2],
  industrial: false,
  stems: list(`
    Avondene, Braeside, Clover Hill, Eversleigh, Fairlight, Glenbrae, Highfield,
    Innisvale, Kia Ora Downs, Lochend, Mount Patience, Old Cobb, Pine Lodge,
    Riverslea, Sunnybrae, The Gums, Twin Dams, Uplands, Valhalla Park, Windy Hill`),
  openings: sentences(`
    *. * for private sale. Breeders offering *. This spring we have *.
    *, all raised on grass. A third-generation stud with *.`),
  closings: sentences(`
    Our on-property sale is in October. Pick up a catalogue at the pens.
    Inspections are welcome at any time of year. Delivery is free within the
    district. Health declarations are on display. Please wash your hands after
    touching the animals. Full performance figures are on every pen.`),
  trades: trades(`
    Livestock | 18 | Angus, Poll Herefords, Shorthorns, Murray Greys, Cattle Co., Charolais
    yearling bulls, joined heifers, cows with calves, semen straws, embryos, two-year-old sires
    Bred for easy calving and a quiet temper. Every animal is DNA tested. Our steers topped last year’s carcase trial. Run in hill country under commercial conditions. Bulls are guaranteed for three joinings.

    Sheep and wool, Livestock | 14 | Merinos, Poll Merino Stud, Pastoral, Dohnes
    merino rams, stud ewes, flock rams, surplus hoggets, wether lambs
    Bright, long-stapled wool at 18 micron. Plain-bodied, and unmulesed for ten years. Open a fleece and see for yourself. Selected for worm resistance and twins.

    Livestock, Sheep and wool | 10 | White Suffolks, Poll Dorsets, Dorpers, Border Leicesters
    prime lamb sires, ewe lambs, ram lambs, scanned ewes, starter flocks
    Lambs reach trade weight straight off their mothers. Accredited free of brucellosis. Scanned for eye muscle and fat.

    Livestock | 7 | Alpacas, Boer Goats, Heritage Poultry, Berkshires, Rare Breeds
    breeding pairs, young stock, show animals, starter groups
    A good fit for a small block. Children are welcome at feeding time. New owners get a day of lessons with us.`),
};

export const STOCK_SUPPLIES: Sector = {
  heart: 'H 742',
  frontages: [1, 1, 1, 1, 1, 2, 2],
  industrial: true,
  stems: list(`
    Back Paddock, Bellwether, Blue Heeler, Boundary Rider, Catching Pen,
    Cattle Camp, Cocky’s Gate, Drafting Gate, Four Strand, Good Doer, Grazier’s,
    Green Pick, Gun Shearer, High Country, Jackaroo, Jumbuck, Long Paddock, Muster,
    Night Paddock, Outstation, Overlander, Ringer’s, Rouseabout, Snug, Stock Route,
    Stockman’s, Strainer, Tally-Hi, Tar Boy, Top Rail, Top Wire, Tablelands,
    True Line, Woolshed Road, Seven Wire`),
  openings: sentences(`
    *. Makers of *. *, designed by people who run stock. We stock *.
    *, direct from the factory. * for big runs and small blocks.
    Talk to us about *. Australian-made *. *, at field-day prices.`),
  closings: sentences(`
    Demonstrations run through the day. We deliver across three states. Buy
    here and collect from the loading bay at Gate 4. Ask for the names of
    customers near you. Farm visits and quotes are free. Still family owned after
    forty years. Neighbours who order together share the freight. An entrant in
    this year’s inventors’ award. It is our first year here, so say hello. Bulk
    rates start lower than you might think.`),
  trades: trades(`
    Livestock | 14 | Stockyards, Cattle Equipment, Yards & Ramps, Steel
    cattle crushes, portable panels, loading ramps, calf cradles, curved races, weigh platforms, sliding gates
    One person can work the lot from outside the race. Walk through a full set of yards on our site. Rubber stops keep the noise down. Bring a sketch and leave with a plan. The vet gate opens from either side.

    Livestock, Animal health and feed | 8 | Feeders, Troughs, Stock Equipment
    lick feeders, hay rings, concrete troughs, creep feeders, trail feeders, feed mixers
    Set the ration with one lever. Keeps the rain and the galahs out. Less hay ends up under their feet.

    Sheep and wool, Livestock | 9 | Sheep Handling, Sheep Yards, Handlers, Industries
    sheep handlers, auto drafters, lamb marking cradles, mobile yards, jetting races, crutching trailers
    Drench, weigh and draft without bending. Reads electronic tags at a trot. Sets up in twenty minutes.

    Sheep and wool | 9 | Shearing Supplies, Wool, Woolshed Gear, Comb & Cutter
    shearing plants, handpieces, combs, wool presses, wool packs, back harnesses, grinders
    Leave your handpiece in the morning for a service. The cordless model is handy for crutching. Ask about raised-board shed plans.

    Fencing | 16 | Fencing, Wire, Rural Fencing, Fence Supplies, Post & Wire
    hinge-joint wire, steel posts, strainer assemblies, exclusion fencing, farm gates, cattle grids, recycled plastic posts
    Priced by the kilometre, with the ends included. The apron stops pigs and roos from pushing under. Learn a better knot in five minutes. Flood gates are made to measure. No concrete and no welding needed.

    Fencing, Farm technology | 8 | Electric Fencing, Energisers, Fence Systems
    solar energisers, insulators, fault finders, strip-grazing reels, gate openers, virtual fencing collars
    Your phone tells you where the short is. We repair all makes. Shift a break in ten minutes.

    Fencing, Tools and workshop | 7 | Post Drivers, Fencing Tools, Contracting
    post drivers, wire spinners, strainers, staple guns, post lifters, rock drills
    Drives a steel post in ten seconds. Run out six wires in one pass. Rolls up the old fence too.

    Animal health and feed, Livestock | 13 | Stockfeeds, Nutrition, Feed Mill, Minerals
    loose licks, feedlot pellets, mineral blocks, calf milk powder, molasses mixes, weaner rations
    Bring a hay sample for a feed test. Milled from grain grown in the district. Our nutritionist will cost a ration while you wait. Made for stock on grazing crops.

    Animal health and feed | 11 | Animal Health, Vet Supplies, Tags, Livestock Services
    drenches, vaccines, electronic ear tags, worm test kits, pain relief, fly treatments, tag readers
    Find out which drench still works on your place. Bring your property code to order tags. A vet is on the stand each morning.

    Horses and dogs | 10 | Saddlery, Equine, Horse Gear, Saddle Co.
    stock saddles, canvas rugs, bridles, saddle pads, hoof care kits, stockwhips, round yards
    Bring a wither tracing for a fitting. Small repairs are done on the stand. Stitched by hand from local hides.

    Horses and dogs, Animal health and feed | 8 | Kennels, Working Dog Supplies, Dog Gear
    raised kennels, working dog food, tracking collars, ute cages, dog coats, whistles
    Warm in July and easy to hose out. Take a sample bag home for the team. Name plates are engraved while you wait.`),
};
