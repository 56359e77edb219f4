import { list, sentences, trades, type Sector } from './tables';

export const FARM_SUPPLIES: Sector = {
  heart: 'G 607',
  frontages: [1, 1, 1, 2],
  industrial: true,
  stems: list(`
    All Seasons, Anvil, Artesian, Autumn Break, Benchmark, Blue Sky, Boxthorn,
    Bright Spark, Clearwater, Contour, Country Mile, Daybreak, Deep Bore,
    Dryland, Equinox, Even Keel, Field Day, Gilgai, Good Earth, Groundwork,
    Headwater, High Noon, Homestead, Isobar, Just Add Water, Keyline, Last Drop,
    Level Best, Lower River, Meridian, New Ground, No Worries, Oasis, Old Mill,
    Outer Ring, Plumb Line, Rain Gauge, Red Loam, Ridgecap, Sandhill, Second Wind,
    Southern Sky, Spring Tide, Topsoil, True North, Two Wells, Upstream,
    Vantage, Waterhole, Weathervane, Yield Point, Zenith`),
  openings: sentences(`
    *. Specialists in *. *, supplied across the southern inland. See our *.
    We supply *. * for farms of any size. Ask us about *. New this year: *.
    *, backed by local support. Everything you need in *.`),
  closings: sentences(`
    Show prices hold until the end of the month. Bring a farm map for a quote
    on the day. Locally owned since the eighties. Put your name down for the
    daily draw. Our technicians live in the district.
    Working displays run all day. Existing customers get ten per cent off. No job
    is too far out. Drop in for a yarn and a cold drink. Written quotes are back
    within the week. Look for the green flags. Second-hand and ex-display stock
    goes on Thursday afternoon.`),
  trades: trades(`
    Irrigation | 13 | Irrigation, Pivots, Water Services, Irrigation Supplies
    centre pivots, drip tape, lateral moves, travelling irrigators, bay outlets, filters, sprinkler packs
    Start and stop a watering from the kitchen table. A pump test often pays for itself in a season. We survey, design and install. Old pivots can be re-piped where they stand.

    Irrigation, Solar and energy | 13 | Pumps, Pumps & Pipe, Solar Pumping, Windmills, Drilling
    solar bore pumps, poly pipe, firefighting pumps, windmills, pressure pumps, float valves, bore casing
    Tell us the depth and the distance and we will size it. Ours are running at the dam all week. Lifts from 120 metres without a drop of diesel. Bring a jar of bore water for a salt test.

    Water tanks, Irrigation | 15 | Tanks, Water Tanks, Poly Products, Tank Liners, Rainwater
    rainwater tanks, steel liner tanks, cartage tanks, first-flush diverters, fire reserve tanks, UV filters, septic systems
    Sizes run from 1,000 to 370,000 litres. A liner gives a cracked concrete tank another twenty years. Work out what your roof can catch. We clean tanks without emptying them. Fire brigade fittings are included.

    Seed and agronomy | 13 | Seeds, Seed Co., Pasture Seeds, Plant Breeding, Grain & Seed
    pasture mixes, seed wheat, hybrid canola, lucerne, grazing oats, sub clover, inoculants, summer forage
    Walk the plots that we sowed here in April. Trial results from six local sites are free to take. Blends are mixed for your rainfall. Next season’s new barley is in short supply.

    Seed and agronomy | 14 | Agronomy, Fertilisers, Soil Lab, Rural Supplies, Ag Services
    soil tests, lime, gypsum, liquid fertiliser, compost, trace elements, crop protection, nutrient plans
    Bring a weed and we will name it. Have last year’s results explained in plain words. Climb into the soil pit and see where the roots stop. Supplied, carted and spread for one price.

    Farm technology, Irrigation | 13 | Sensors, Telemetry, Monitoring, Labs, Systems
    tank monitors, soil moisture probes, weather stations, trough sensors, farm cameras, frost alarms
    Skip the daily water run. Works by satellite where there is no signal. The battery lasts five years. Installs with two screws.

    Farm technology, Tractors | 9 | Precision Ag, Guidance, Robotics, Autonomy
    autosteer kits, base stations, yield maps, rate controllers, driverless tool carriers, cab displays
    Two-centimetre accuracy with no subscription. Moves between machines in minutes. Bring your data on a stick and see it mapped.

    Farm technology, Spraying | 6 | Drones, Aerial, Air Services
    spray drones, mustering drones, crop imagery, thermal cameras, pilot training
    Reach the blackberries that nothing else can. Fly the simulator first. We can walk you through the licence.

    Farm technology | 13 | Software, Connect, Communications, Digital, Data
    paddock record apps, farm Wi-Fi, UHF radios, signal boosters, satellite internet, stock record software
    Works offline and catches up at the house. Check the coverage at your address. Get a signal in the shearing shed. Your records stay yours.

    Sheds and buildings | 16 | Sheds, Steel Buildings, Structures, Shed Co., Shelters
    machinery sheds, hay sheds, yard covers, shearing sheds, container shelters, workshops, stables
    Clear spans reach 40 metres. We look after the council approval. Order now to be under cover by harvest. Buy the kit or have our crew put it up. Bird-proof frames leave nowhere to perch.

    Sheds and buildings, Home and garden | 6 | Homes, Cabins, Transportables
    transportable homes, workers’ quarters, farm-stay cabins, site offices, granny flats
    Wipe your boots and walk through the two-bedroom display. Built indoors in twelve weeks. Rated for bushfire zones.

    Tools and workshop | 15 | Tools, Industrial, Tool Traders, Workshop Supplies, Hardware
    cordless tools, socket sets, air compressors, workbenches, grease guns, pressure washers, hoists, shelving
    The bargain table is restocked every morning. Drill through a file and see. Heavy buys can wait here until you leave. Hand tools are guaranteed for life.

    Tools and workshop | 11 | Welding Supplies, Saws, Power Equipment, Sharpening
    welders, chainsaws, log splitters, plasma cutters, portable sawmills, knife sharpeners
    Earmuffs are provided for the noisy bits. Bring a blunt knife and take home a sharp one. Runs happily off a generator.

    Parts and tyres | 7 | Fuels, Petroleum, Lubricants, Fuel Systems
    bulk diesel, bunded fuel tanks, engine oils, fuel meters, grease, oil analysis
    Lock in a price for harvest. We top up your tank before you have to ask. Empty drums are collected free.

    Solar and energy | 18 | Solar, Energy, Power, Off-Grid, Electrical, Renewables
    solar panels, home batteries, off-grid systems, standby generators, heat-pump hot water, inverters, vehicle chargers
    Bring a power bill for an honest payback figure. Often cheaper than a new line to the shed. Keeps the coolroom going in a blackout. This whole stand runs on what you see. Installed by our own electricians.

    Camping and outdoors | 10 | Caravans, Campers, Marine, Leisure
    camper trailers, off-road caravans, rooftop tents, tinnies, kayaks, awnings
    Tested on corrugations, not in a showroom. Set up before the kettle boils. Hire one for a weekend first.

    Home and garden, Tools and workshop | 8 | Mowers, Outdoor Power, Garden Machinery
    zero-turn mowers, ride-ons, mulchers, brushcutters, robot mowers, tillers
    Mow an acre in twenty minutes. Take one for a lap behind the stand. We pick up and return for servicing.

    Hay and silage | 7 | Twine & Wrap, Fodder Supplies, Tarps, Silage Services
    net wrap, baler twine, silage film, hay tarps, pit covers, moisture probes
    Pallet prices hold until the end of October. We take back used wrap for recycling. Tarps are cut and welded to your stack size.

    Harvesting, Parts and tyres | 7 | Header Parts, Concaves, Harvest Spares, Knife & Guard
    concaves, knife sections, crop lifters, weed-seed mills, chaff decks, feeder chains
    Kits fit most makes back to the nineties. Deal with ryegrass seed before it hits the ground. Most fittings take half a day.

    Utes and bikes, Camping and outdoors | 9 | 4x4, Ute Trays, Canopies, Off Road
    ute trays, bull bars, canopies, driving lights, winches, canvas seat covers, suspension kits
    Leave the keys and we will fit it while you look around. Dust stays on the outside. Load upgrades come with an engineer’s certificate.

    Parts and tyres | 9 | Tyres, Tyre Service, Wheel & Track
    tractor tyres, rubber tracks, dual wheel kits, truck tyres, inflation systems, rims
    Our fitting truck comes to the paddock. See what ten psi does to a footprint. Odd and vintage sizes are a specialty.

    Parts and tyres, Tools and workshop | 13 | Bearings, Hydraulics, Spares, Diesel, Wreckers
    bearings, hydraulic hoses, filters, PTO shafts, belts, batteries, rebuilt injectors, tractor seats
    If we cannot find it, we can usually make it. Someone answers the phone at 2 am in harvest. Bring the old part or a photo. Service kits are boxed by model.`),
};
