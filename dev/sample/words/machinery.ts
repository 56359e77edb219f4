import { list, sentences, trades, type Sector } from './tables';

export const MACHINERY: Sector = {
  heart: 'B 122',
  frontages: [1, 1, 1, 1, 2, 2, 2, 2, 3, 4],
  industrial: true,
  stems: list(`
    Big Sky, Black Soil, Broadacre, Central Plains, Crossroads, Drawbar,
    Eastern Slopes, First Furrow, Five Ways, Flywheel, Full Moon, Golden Mile,
    Hard Graft, High Plains, Inland, Iron Horse, Keystone, Linchpin,
    Long Acre, Mid West, Nine Mile, Northern Slopes, Open Country, Overland,
    Plainsman, Red Dirt, Rivergum, Silo Road, Southern Slopes, Straight Run,
    Sundown, Three Rivers, Top Paddock, Tri-State, Twin Cities, Upland,
    Western Line, Wheatbelt, Wide Comb, 3 Shires`),
  openings: sentences(`
    *. *, with parts and service to match. Dealers in *. New and used *.
    * for mixed farms and contractors. On show this year: *.
    *, built for Australian conditions. Sales and hire of *.
    *, delivered and set up on your farm. A family firm supplying *.
    Take a close look at our *. * in stock now.`),
  closings: sentences(`
    Trade-ins valued on the spot from your photos. Display stock is priced to
    save us carting it home. Our field service runs seven days through harvest.
    Finance with seasonal repayments is available. Book a demonstration in your
    own paddock. Factory engineers are here on Tuesday and Wednesday. Orders
    placed this week are delivered before Christmas. Ask about the extended
    warranty. Four branches, with parts delivered overnight. This is our
    twentieth year at the field days. Operator training comes with every sale.
    Free freight within 300 km. There is shade and a seat at the back of the
    stand. We are taking on apprentices for next year.`),
  trades: trades(`
    Tractors, Hay and silage | 17 | Tractors, Tractor Centre, Machinery, Farm Machinery, Ag Sales
    row-crop tractors, utility tractors, front-end loaders, tracked tractors, front linkages, articulated four-wheel drives, cab tractors
    The new 340 hp model is here for the first time. Try the stepless transmission on our test loop. Low-hour ex-lease units are listed at the desk. Every used machine has been on the dyno. Loader packages include a bucket and forks. Sit in the quietest cab we have sold.

    Tractors, Home and garden | 10 | Compact Tractors, Small Farm Machinery, Tractor & Mower, Implements
    compact tractors, slashers, carry-alls, rotary hoes, flail mowers, post-hole diggers, orchard tractors
    Sized for five acres or fifty. First tractor? We will show you how to hitch up safely. Packages come with a slasher and a four-in-one bucket. The battery model runs for a morning on one charge.

    Tractors, Earthmoving | 7 | Loaders, Attachments, Lifting, Handlers
    telehandlers, pallet forks, grain buckets, bale grabs, quick hitches, rough-terrain forklifts
    Reach the top of a six-high stack with room to spare. Brackets are made to suit any loader. Bring your pin measurements.

    Hay and silage | 14 | Hay Equipment, Fodder Machinery, Balers, Hay & Forage
    round balers, big square balers, mower conditioners, rotary rakes, tedders, bale stackers, feed-out wagons
    The knotters are uncovered so that you can watch them tie. Pre-season baler checks are booking now. Cut, rake and bale runs daily in the Demonstration Paddock. Gentle on lucerne leaf. Moisture readings go straight to the cab.

    Harvesting, Grain handling | 12 | Harvest Centre, Headers, Harvesting, Harvest Equipment
    headers, draper fronts, chaser bins, windrowers, comb trailers, pick-up fronts, mother bins
    Walk through a header with its panels off. Drop trays show what you are leaving behind. The 30-tonne bin empties in under three minutes. A few fronts are still unsold for this harvest.

    Tillage and seeding | 13 | Seeding, Air Seeders, Engineering, Seeding Systems, Drills
    air seeders, disc drills, precision planters, air carts, small-seed boxes, liquid kits, pasture drills
    Bars from 6 to 24 metres fold for the road. Holds its depth in heavy stubble. Build slots are open for next autumn. Compare our tines and discs in the sand pit. Section control ends double sowing on the headlands.

    Tillage and seeding, Parts and tyres | 10 | Tillage, Ploughs, Ground Tools, Fabrication
    deep rippers, offset discs, speed tillers, stubble rollers, knife points, press wheels, harrows
    Breaks a hardpan at 600 mm. Bring a worn point and we will match it. Tungsten tips are brazed in our own shop. Hire one for a week before you decide.

    Spraying, Farm technology | 13 | Sprayers, Spray Equipment, Spray Shop, Boom & Nozzle
    boom sprayers, spot-spray cameras, batching carts, low-drift nozzles, self-propelled sprayers, ute spray units, chemical pumps
    See the droplet sizes for yourself on the spray table. Cameras fit the boom that you already own. Fill 8,000 litres in ten minutes. Bring a nozzle for a free flow test. Booms run from 6 to 48 metres.

    Spraying, Seed and agronomy | 6 | Spreaders, Spreading, Bulk Equipment
    fertiliser spreaders, lime spreaders, manure spreaders, bait layers, load cells
    Throws urea an even 36 metres. Ready for variable-rate maps. Stainless steel wherever the product touches.

    Grain handling | 12 | Silos, Grain Storage, Grain Systems, Silo Works
    sealed silos, aeration fans, field bins, grain dryers, fertiliser silos, bunker walls, grain bags
    Every silo is pressure-tested after delivery. Open the lid without leaving the ground. Cone bases run from 20 to 180 tonnes. We can draw up a layout that leaves room to grow.

    Grain handling | 10 | Augers, Conveyors, Grain Gear, Manufacturing
    augers, belt conveyors, seed graders, drive-over hoppers, grain vacuums, weighbridges
    Kind to lentils and faba beans. Load a road train by remote control. Replacement flighting is rolled to order. All guards meet the current standard.

    Earthmoving | 14 | Earthmoving, Plant Hire, Diggers, Plant & Equipment, Land Forming
    mini excavators, skid steers, laser buckets, grader blades, rock pickers, wheel loaders, scrapers
    Have a go in the dirt pile. Keep your own tracks and dams in order. Wet or dry hire, by the day or month. Comes with a trailer and three buckets. Narrow enough for a garden gate.

    Trucks and trailers, Grain handling | 11 | Trucks, Truck Centre, Transport Equipment, Body Builders
    grain tippers, prime movers, drop decks, stock crates, dollies, tray trucks, roll-over tarps
    Light bodies leave more of the limit for grain. Some models can be driven on a car licence. On-board scales are now standard. We handle the permits.

    Trucks and trailers | 10 | Trailers, Trailer Works, Welding, Towing Gear
    box trailers, tipping trailers, plant trailers, fuel trailers, flat-tops, loading ramps
    Hot-dip galvanised after welding. Tow one home on Thursday, registered. Tell us what you carry and we will build to suit.

    Utes and bikes | 11 | Motors, Motorcycles, Powersports, Auto Group
    side-by-sides, ag bikes, dual-cab utes, quad bikes, electric farm bikes, cab-chassis utes
    Test rides need a licence and closed shoes. Rollover protection is fitted as standard. Fleet prices apply to primary producers. Quiet enough to check lambing ewes.`),
};
