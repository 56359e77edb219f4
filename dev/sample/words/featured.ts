import { table } from './tables';

/**
 * Exhibitors that every seed has, for tests and screenshots to rely on:
 * name | sites or pavilion | categories | keywords | description.
 */
export const FEATURED = table(`
  Boree Creek Tractors | C 212–214 | Tractors, Hay and silage | round balers, mower conditioners, autosteer kits, Kurratrek, Hektadyne | New and used tractors from 25 to 400 hp, round balers and mower conditioners. Bring your serial number for parts at show prices.
  Acacia Ridge Fencing | F 508 | Fencing | exclusion fencing, farm gates, steel posts, Darrospan | Exclusion fencing, gates and end assemblies, supplied or put up by our own crews. Lean on the test fence as hard as you like.
  Anabranch Pumps & Irrigation | K 911, D 333 | Irrigation, Water tanks | solar bore pumps, poly pipe, rainwater tanks, Sarvavane | Stock and house water from the bore to the trough. Our pumps are running beside the dam, and fittings are sold on Dorper Lane.
  Belah Stockyards | H 742–743 | Livestock | cattle crushes, portable panels, loading ramps, Yardalok | Cattle yards that one person can work safely. Walk through the 120-head set and try the crush.
  Billabong Grain Storage | D 305 | Grain handling | sealed silos, aeration fans, Gorralok | Sealed, aerated silos from 30 to 1,500 tonnes. Order this week for delivery before harvest.
  Brigalow Seed Co-op | A 44 | Seed and agronomy | seed wheat, lucerne, seed grading | Grower-owned since 1961. Certified cereal and pasture seed, and a mobile grader that comes to you.
  Bulloak Boots | Country Living Pavilion | Clothing | elastic-sided boots, work boots, resoling | Elastic-sided boots cut from one piece of leather. Leave your old pair with us for resoling.
  Mulga Ag | B 126–128, A 3 | Hay and silage, Tractors | big square balers, rotary rakes, telehandlers, Farrorig | Everything between a standing crop and a full hay shed. Used gear is on our second site, by the Demonstration Paddock.
  Tine & Disc | M 1112–1114 | Tillage and seeding, Parts and tyres | knife points, plough discs, press wheels, Tillaforge | Points, discs and press wheels for nearly every bar ever sold here. Bring a worn one and we will match it.
  Drover's Rest | J 824 | Camping and outdoors | swags, stretchers, bedrolls | Swags and stretchers for people who sleep out for a living. Naps of up to ten minutes are free.
  Crème de la Crop Pâtisserie | Farm Gate Pavilion | Food and wine | éclairs, vanilla slice, sourdough | Pastries and sourdough from wheat that we grow and mill ourselves. The vanilla slice is usually gone by noon.
  Écurie Saddlery | L 1033 | Horses and dogs | dressage saddles, bridles, saddle fitting | English and stock saddles, fitted to the horse first and the rider second.
  Kurrajong Plains & District Vintage Machinery and Steam Engine Society | B 146–147 | Health and community, Tractors | traction engines, stationary engines, restoration | Volunteers who keep a century of farm machinery running. Tell us what is rusting behind your shed.`);
