import { table } from './tables';

/**
 * title | a venue, or the name or a product of its host | times | description.
 * A time is the event's days that it falls on, a start and perhaps an end.
 */
export const PROGRAM = table(`
  Official opening | Main Arena | 1 09:00-09:45 | A Welcome to Country, the district school band and the ringing of the old saleyard bell.
  Working dog trials, heat 1 | Dog Trial Ground | 1 10:00-11:30 | Novice dogs take three sheep through the race, over the bridge and into the pen. Please keep pets well back.
  Working dog trials, heat 2 | Dog Trial Ground | 2 10:00-11:30 | The open class. The best eight dogs go through to Thursday.
  Working dog trials, final | Dog Trial Ground | 3 13:00-15:00 | Eight dogs, fifteen minutes each, and sheep that have seen it all before.
  Starting a pup | Dog Trial Ground | 12 14:00-14:40 | First lessons on sheep, shown with pups that have never been in a yard.
  Dog high jump | Main Arena | 2 15:30-16:15 | Open to any dog. Enter at the arena gate by 3 pm. The record is 2.7 metres.
  Working dog auction | Dog Trial Ground | 3 10:30 | Forty started and fully trained dogs. Register for a bidder’s card at the livestock office.
  Autosteer on older tractors | Boree Creek Tractors | 1 10:30-11:00, 3 11:00-11:30 | What it takes to fit guidance to a twenty-year-old tractor, and what it costs.
  Baler walk-around | Boree Creek Tractors | 2 14:00-14:30 | Our workshop foreman goes through the ten checks that prevent most breakdowns.
  Baler demo | Mulga Ag | 123 11:30-12:00 | A big square baler turned over slowly with its covers off.
  Reading a soil test | Agronomy Marquee | 1 11:15-12:00, 3 09:30-10:15 | Which numbers matter, and which you can ignore. Bring your own results.
  Farm succession Q&A | Agronomy Marquee | 1 14:15-15:00, 2 11:15-12:00 | An accountant, a solicitor and two families who have been through it take your questions.
  Seasonal outlook | Agronomy Marquee | 123 08:45-09:15 | What the oceans and the models suggest for harvest and the summer.
  Managing resistant ryegrass | Agronomy Marquee | 1 13:00-13:45, 3 11:15-12:00 | Five years of local trials on rotations, hay and seed mills.
  Grain market update | Agronomy Marquee | 2 09:45-10:30 | Sell, store or wait? Three traders give their view of wheat, barley and canola.
  Liming acid subsoils | Agronomy Marquee | 2 13:00-13:45 | Why topdressing may not be enough, with a look into the soil pit afterwards.
  Carbon accounts in plain English | Agronomy Marquee | 23 14:15-15:00 | What buyers and banks are starting to ask for, and how to work it out.
  Wool fashion parade | Country Living Pavilion | 123 12:30-13:15 | This season’s knitwear and tailoring, with the finalists of the student design award.
  Gardening with bore water | Country Living Pavilion | 13 10:15-10:45 | Plants that put up with salt, frost and a fortnight of neglect.
  Spinners and weavers at work | Wool Pavilion | 123 00:00-23:59 | The guild turns one fleece into a jumper over three days. Sit down and have a go.
  Blade shearing | Wool Pavilion | 123 09:45-10:15 | Shearing as it was done before the engine, with a commentary.
  Quick shear | Wool Pavilion | 2 16:00-17:00 | One lamb each, against the clock. A rough job gets the red light.
  Fleece competition results | Wool Pavilion | 3 11:45 | The judges explain their placings and open the champion fleece.
  Spray drone flight | Demonstration Paddock | 123 13:30-14:00 | Mapping a patch of weeds, then spraying it with water. Called off in winds over 25 km/h.
  Seeders side by side | Demonstration Paddock | 123 10:45-11:45 | Twelve bars sow into the same stubble. Walk the runs and dig for seed afterwards.
  Cut, rake and bale | Demonstration Paddock | 123 14:30-15:30 | Mowers, rakes and balers at work in a crop of oats. Stay behind the rope.
  Driverless tractor run | Demonstration Paddock | 2 12:15-12:45 | A tractor with nobody in it works the paddock, and stops for a straw dummy.
  Grand parade of vintage tractors | Main Arena | 123 12:00-12:30 | Sixty machines from 1912 onwards, most of them under their own power.
  Whip cracking | Main Arena | 13 14:00-14:30 | Two-handed routines from the state juniors, then a lesson for anyone game.
  Young farmer challenge | Main Arena | 2 13:15-14:30 | Teams of four race to fence, stack hay, change a tyre and put out a fire.
  Machine of the Year | Main Arena | 1 15:30 | The judges announce the best new machine on the grounds.
  Farm inventors’ award | Innovation Pavilion | 3 14:00 | Prizes for the best ideas to come out of a farm workshop.
  Tractor pull | Main Arena | 3 15:00-16:15 | Standard and modified classes. It is loud, so bring earmuffs for children.
  Bush dance under the stars | Main Arena | 2 20:00-00:30 | A caller, a five-piece band and supper at ten. Enter by Gate 1. The last bus leaves at 12:45 am.
  Exhibitors’ sundowner | Farm Gate Pavilion | 1 17:30-19:00 | Drinks and the awards for the best sites. Wear your exhibitor’s pass.
  Raffle draw | Main Arena | 3 16:30 | First prize is a side-by-side. You need not be here to win.
  Breaking down a lamb | Farm Gate Pavilion | 123 11:00-11:40 | A butcher shows where each cut comes from and how to cook the cheap ones.
  Scone bake-off | Farm Gate Pavilion | 2 10:00-10:45 | Plates of six are due by 9:45 am. The audience eats the entries.
  Olive oil tasting | Farm Gate Pavilion | 13 14:45-15:15 | Learn to tell fresh oil from tired, with five from the district.
  Getting a signal on the farm | Innovation Pavilion | 12 09:30-10:10 | Boosters, satellites and long-range Wi-Fi compared, by someone with nothing to sell.
  Virtual fencing: the first year | Innovation Pavilion | 23 11:45-12:30 | Two graziers on what worked, what did not and how long the cattle took to learn.
  Spotting a farm scam | Innovation Pavilion | 1 15:00-15:30 | False invoices, tractors that do not exist and how to check before you pay.
  Low-stress stock handling | Stock Ring | 123 09:15-10:00 | Moving weaners with position and patience instead of noise.
  Junior cattle judging | Stock Ring | 1 13:00-14:30 | School teams place four heifers and give their reasons.
  Choosing a ram | Stock Ring | 23 10:45-11:15 | Using the figures and your own eyes together.
  Multi-breed bull sale | Stock Ring | 2 13:30 | Thirty-six bulls. Inspections from 9 am.
  Animal nursery | Kids’ Paddock | 123 00:00-23:59 | Lambs, kids, piglets and chicks. Wash your hands on the way out.
  Pedal tractor races | Kids’ Paddock | 123 11:15-11:45 | For drivers aged three to seven. Everyone gets a ribbon.
  Snakes of the district | Kids’ Paddock | 123 13:45-14:15 | Meet them safely, and learn what to do about a bite.
  Steam-up | traction engines | 123 09:00 | The 1908 traction engine comes up to pressure and sounds its whistle.
  Chaff cutting by steam | Vintage Ring | 123 14:45-15:15 | A crew of six turns sheaves into bagged chaff.
  Heavy horses in harness | Vintage Ring | 123 10:20-10:50 | A team of four is yoked up and put to the plough.
  Strain a fence in ten minutes | Acacia Ridge Fencing | 123 10:15-10:35, 12 15:15-15:35 | An end assembly, a knot that holds and the right tension, from start to finish.
  Sizing a solar pump | Anabranch Pumps & Irrigation | 12 12:15-12:45 | Head, flow and friction worked through for a real stock water scheme.
  Working cattle on your own | Belah Stockyards | 123 14:00-14:30 | Twenty steers are drafted, weighed and loaded by one person.
  Pressure-testing a silo | Billabong Grain Storage | 13 09:45-10:05 | A five-minute test that tells you whether fumigation will work.
  Variety plot walk | Brigalow Seed Co-op | 23 09:00-09:40 | Fourteen wheats and barleys, sown on the same day.
  Setting up a header for canola | concaves | 12 13:15-14:00 | Small changes that keep more seed in the box.
  Nozzles and drift | boom sprayers | 13 12:45-13:15 | Dye and a wind machine show where fine droplets end up.
  Auto drafting with electronic tags | sheep handlers | 123 12:00-12:20 | Fifty lambs are split three ways by weight gain.
  Excavator egg challenge | mini excavators | 23 15:00-15:45 | Move an egg with a spoon on a two-tonne digger. Adults only.
  Free skin checks | skin checks | 123 09:00-16:00 | Ten minutes with a nurse, in private. Put your name down early.
  Harvest fire drill | bushfire plans | 2 11:00-11:30, 3 12:30-13:00 | What to do in the first two minutes of a header fire.
  Camp oven damper | coffee percolators | 13 10:40-11:10 | Judging the coals, with a taste at the end.
  Going off the grid | solar panels | 2 15:15-15:45 | The sums for a house, a shearing shed and a bore.
  Saddle fitting | Écurie Saddlery | 1 11:45-12:15, 3 10:00-10:30 | Signs that a saddle hurts, shown on a patient gelding.
  Growers’ breakfast | Agronomy Marquee | 2 07:30-08:30 | Bacon, eggs and this year’s trial results. Enter by Gate 1.
  Women in agriculture long lunch | Farm Gate Pavilion | 2 12:00-14:00 | Three courses of district produce and three short talks. Tickets from the Field Days Office.
  Leasing land: a fair deal | Rural Services Pavilion | 13 11:00-11:30 | Setting the rent, and who pays for the lime.
  Careers trail for students | Rural Services Pavilion | 123 09:30-10:30 | Meet ten people with ten different jobs in agriculture. For Years 9 to 12.
  Checking on a mate | Rural Services Pavilion | 12 13:30-14:00 | How to start the conversation, and where to go from there.
  Woodchop | Stock Ring | 13 15:00-16:00 | Underhand and standing block handicaps.
  Bush poets’ open mic | Country Living Pavilion | 23 15:15-16:00 | Four minutes each. It need not be true, but it should rhyme.
  Gumboot toss | Kids’ Paddock | 123 15:00 | Boots are supplied. There is a round for parents at the end.
  Worm egg counts at home | drenches | 12 10:50-11:20 | A microscope, a slide and twenty minutes can save a drench.`);
