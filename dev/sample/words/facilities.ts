import { table } from './tables';

/**
 * type | name | a site, or metres along and across the lanes | "accessible" |
 * note.
 */
export const FACILITIES = table(`
  food | Football Club Steak Sandwiches | D 370 | accessible | Egg and bacon rolls until 10 am, then steak sandwiches.
  food | Primary School Canteen | C 216 | accessible | Salad rolls, slices and fruit. Gluten-free choices.
  food | The Lamb Van | B 135 | | Slow-roasted lamb and gravy rolls.
  food | Hospital Auxiliary Tea Rooms | E 430 | accessible | Scones, soup and sandwiches, with seats in the shade.
  food | Netball Club Barbecue | H 736 | | Sausages, rissoles and veggie burgers.
  food | Spud Shack | J 821 | | Baked potatoes. Vegetarian and gluten-free.
  food | Wood-fired Pizza | H 726 | accessible | By the slice from 11 am.
  food | Pie Cart | A 16 | | Pies, pasties and sausage rolls.
  food | Dumpling Truck | H 727 | | Dumplings and noodles. Vegan choices.
  food | Tennis Club Breakfast Tent | A 31 | accessible | Open from 7 am for exhibitors and early arrivals.
  food | Camp Oven Kitchen | L 1036 | | Stew and damper until it runs out.
  food | Preschool Cake Stall | F 510 | | Cash only.
  food | Gelato Caravan | K 916 | |
  food | Hot Doughnuts | D 341 | |
  food | Curry Corner | G 605 | accessible | Halal. Mild serves for children.
  food | Cricket Club Burgers | M 1121 | |
  food | Souvlaki Stop | F 545 | | Lamb, chicken or haloumi.
  food | Fish & Chips | L 1021 | |
  drinks | Early Start Espresso | A 21 | | Coffee and tea from 7 am.
  drinks | Café on Ewe | E 415 | accessible | Coffee, milkshakes and cake.
  drinks | The Thirsty Ram | H 730 | accessible | Licensed bar, 11 am to 5 pm. Over-18s only.
  drinks | Fresh Orange Juice | C 235 | | Squeezed while you wait.
  drinks | Horse Float Espresso | K 945 | | Coffee and hot chocolate. Bring your own cup for 50c off.
  drinks | Lemonade Stand | J 815 | |
  drinks | Billy Tea Tent | C 245 | accessible | Tea by gold coin donation.
  drinks | Smoko Cart | D 301 | | Coffee and cold cans.
  drinks | Dam View Bar | L 1011 | accessible | Local beer and wine from noon. Over-18s only.
  toilet | Angus Lane toilets | A 26 | accessible |
  toilet | Barley Lane toilets | B 106 | |
  toilet | Canola Lane toilets | C 221 | accessible | Baby change table.
  toilet | Dorper Lane toilets | D 346 | |
  toilet | Ewe Lane toilets | E 411 | accessible |
  toilet | Fallow Lane toilets | F 536 | |
  toilet | Main Arena toilets | G 631 | accessible | Adult change table and hoist.
  toilet | Harrow Lane toilets | H 705 | |
  toilet | Pavilion toilets | H 716 | accessible | Baby change table. Busiest from noon to 2 pm.
  toilet | Jumbuck Lane toilets | J 846 | accessible |
  toilet | Kelpie Lane toilets | K 926 | |
  toilet | Lucerne Lane toilets | L 1015 | |
  toilet | Merino Lane toilets | M 1135 | accessible | Showers for exhibitors.
  toilet | East Road toilets | L 1001 | accessible |
  toilet | West Road toilets | A 50 | |
  toilet | Gate 1 toilets | -160 223 | |
  toilet | Demonstration Paddock toilets | 352 120 | | Portable toilets.
  water | Ewe Lane water station | E 421 | accessible | Chilled drinking water.
  water | Refill station | C 210 | accessible | Free. Bring your own bottle.
  water | Main Arena bubblers | E 476 | accessible |
  water | Barley Lane water station | B 131 | |
  water | Dog Trial Ground tap | L 1040 | | Drinking water, with bowls for dogs.
  water | Kids’ Paddock bubblers | K 920 | accessible | Low bubblers for children.
  water | Rainwater tank | G 645 | | Filtered for drinking.
  water | Harrow Lane water station | H 710 | |
  water | Bottle refill, Gate 3 | M 1175 | accessible |
  water | Water cart | 352 60 | | Here during demonstrations.
  info | Field Days Office | D 371 | accessible | Lost property, exhibitor enquiries and wheelchair hire.
  info | Gate 1 information booth | A 25 | accessible | Printed maps and free sunscreen.
  info | Gate 2 information booth | E 401 | accessible |
  info | Livestock office | J 836 | | Stock movements and trial entries.
  info | Parcel pick-up | G 650 | | Leave heavy purchases here and collect them by car at Gate 4.
  firstAid | First aid centre | D 372 | accessible | Staffed from 7 am to 6 pm. In an emergency, call 000.
  firstAid | Kelpie Lane first aid post | K 931 | accessible | Has a defibrillator.
  firstAid | Barley Lane first aid post | B 101 | | Has a defibrillator.
  lostChildren | Lost children’s tent | D 373 | accessible | Free wristbands for your phone number.
  lostChildren | Kids’ Paddock meeting point | K 918 | accessible | Look for the tall yellow flag.
  gate | Gate 1 (main entry) | -113 224 | accessible | Open 8 am to 5 pm. Tickets and pass-outs.
  gate | Gate 2 (east) | 348 0 | accessible | Open 8 am to 5 pm.
  gate | Gate 3 (south) | -113 -436 | | Coaches and prepaid tickets.
  gate | Gate 4 (west) | -575 -106 | | Exhibitors, stock and loading.
  parking | North Car Park | 115 290 | | Rows 1 to 20. Free.
  parking | West Car Park | -340 290 | | Rows 21 to 40, with room for caravans and trucks.
  parking | East Car Park | 450 -160 | | Rows 41 to 60. Soft after rain.
  parking | Accessible parking | -60 250 | accessible | Beside Gate 1. Show your permit.
  shuttle | Town bus stop | -121 262 | accessible | To the railway station every half hour until 5:30 pm.
  shuttle | Tractor shuttle, east stop | F 501 | | Circles the grounds about every 15 minutes.
  shuttle | Tractor shuttle, south stop | M 1176 | | Circles the grounds about every 15 minutes.
  shuttle | Tractor shuttle, west stop | F 550 | | Circles the grounds about every 15 minutes.
  atm | Ewe Lane ATM | E 425 | accessible | A fee applies.
  atm | Pavilion ATM | H 720 | accessible | A fee applies.
  parentsRoom | Parents’ room | H 717 | accessible | Feeding chairs, change tables and a microwave.
  parentsRoom | Quiet tent | C 222 | accessible | For feeding, or a break from the noise.`);
