import { list, sentences, trades, type Sector } from './tables';

export const MARKET: Sector = {
  heart: 'K 922',
  frontages: [1],
  industrial: false,
  stems: list(`
    A Stitch in Thyme, Back Verandah, Barefoot, Bindi & Burr, Black Cockatoo,
    Blue Wren, Bower & Nest, Bush Telegraph, Butter Box, Chook Shed, Copper Pot,
    Corrugated, Crooked Mile, Dam Fine, Dusty Boots, Early Bird, Ewe Beaut,
    Fat Hen, Fencepost, Flannel Flower, Frost & Fog, Gran’s, Gumnut Lane,
    Half Acre, Hay & Hessian, Hundred Acre, Idle Hour, Jam Tin, Juniper & Jute,
    Kindling, Knotty Pine, Lazy Sunday, Little Paddock, Lucky Duck, Mailbox Road,
    Meadowlark, Mud & Honey, Nan’s, Nest & Nook, Odd Sock, Old Dairy, One Tree,
    Paddock & Pine, Pepper Tree, Poppy & Rye, Quince & Quill, Rainy Day,
    Red Gate, Rusty Nail, Salt & Sage, Shearer’s Cook, Slow Lane, Smoko,
    Sparrow’s, Sunday Best, The Crooked Gate, The Tin Shed, Three Magpies,
    Twine & Tallow, Two Crows, Under the Gums, Up the Creek, Velvet Ear,
    Wattle & Daub, Wild Oats, Willy Willy, Yellow Door, Yonder, Zinc Roof`),
  openings: sentences(`
    *. *. *, straight from the maker. A small family business offering *.
    Back again with *. *, with plenty that is new this spring. Browse our *.
    Known for our *. * from just down the road. This year we have brought *.`),
  closings: sentences(`
    Cards and cash are both welcome. We can hold your bags until home time.
    Get the Christmas shopping done early. We post anywhere in Australia. Last
    year we sold out by Wednesday. Buy two and the third is half price. Gift
    wrapping is free. It all began at the kitchen table. This is our only show
    of the year. Seconds and samples are in the basket out the front. Mention
    the guide for a small thank-you.`),
  trades: trades(`
    Clothing | 15 | Workwear, Outfitters, Clothing Co., Trading, Shirts
    work shirts, jeans, moleskins, oilskin vests, rugby tops, children’s overalls, shearing singlets
    Sizes run from toddler to 6XL. Have your farm’s name embroidered while you wait. Cut for women who work outside. The pockets fit a phone and a notebook.

    Clothing | 11 | Boots, Hatters, Leather, Hats & Boots
    leather belts, elastic-sided boots, felt hats, gumboots, straw hats, sheepskin slippers
    Hats are steamed and shaped to fit. Wide feet are no trouble. Drop in for a free boot polish.

    Clothing, Sheep and wool | 13 | Knitwear, Woollens, Merino, Yarns, Sock Co.
    merino jumpers, wool socks, scarves, thermals, knitting yarn, baby blankets, beanies
    Grown, spun and knitted in Australia. Soft enough to wear against the skin. See the range in the daily fashion parade. Each label names the flock.

    Gifts and crafts | 12 | Studio, Prints, Gallery, Paper Co., Press
    greeting cards, landscape prints, farm maps, picture books, calendars, linen tea towels
    We will paint your dog from a photo. The artist is at work on the stand. Printed on recycled cotton.

    Gifts and crafts | 11 | Soap Co., Candles, Botanicals, Apothecary
    goat’s milk soap, beeswax candles, lanolin hand cream, eucalyptus oil, lip balm, bath salts
    Made for hands that work hard. Scented with plants from our garden. Bring back a jar for a refill.

    Gifts and crafts | 8 | Silver, Jewellery, Designs
    silver earrings, opal rings, pearl strands, cufflinks, charm bracelets
    Cast from real gumnuts and wheat. Rings are cleaned free. No two pieces are alike.

    Gifts and crafts | 9 | Toys, Woodcraft, Models, Workshop
    wooden toys, model tractors, toy stockyards, jigsaws, rocking horses, chopping boards
    Built to be handed down. There is a play table for small testers. The timber comes from old fence posts.

    Gifts and crafts, Home and garden | 5 | Pottery, Ceramics, Clay
    coffee mugs, serving bowls, butter dishes, vases, pie plates
    Glazed with ash from our own stove. All of it can go in the dishwasher.

    Gifts and crafts | 7 | Quilts, Haberdashery, Threads, Patchwork
    quilting fabric, embroidery kits, sewing machines, felting supplies, buttons
    Sit down for a ten-minute lesson. Scissors are sharpened while you browse. The prints are our own designs.

    Gifts and crafts | 6 | Books, Collectables, Curios, Salvage
    local histories, enamel signs, old workshop manuals, wool stencils, bush verse
    We buy as well as sell. Allow time for a good rummage. Tell us what you have been hunting for.

    Home and garden, Livestock | 7 | Coops, Hives, Backyard Supplies
    chicken coops, beehives, egg incubators, worm farms, automatic coop doors
    No fox has got in yet. Find the queen in the glass hive. Flat-packed to fit in the ute.

    Home and garden | 7 | Furniture, Timber, Joinery, Outdoor Living
    slab tables, verandah chairs, boot racks, garden benches, hammocks
    Sit for as long as you like. Milled from storm-fallen trees. We can build from your own timber.

    Food and wine | 5 | Orchard, Citrus, Nut Farm
    navel oranges, dried apricots, pistachios, prunes, apple juice
    Picked on the weekend. Buy a bag or a whole box.

    Home and garden | 12 | Nursery, Natives, Gardens, Bulbs, Roses
    native tubestock, fruit trees, roses, heirloom seeds, raised beds, secateurs, spring bulbs
    Grown outside, so frost is no surprise. Bring a photo of the problem corner. Everything here copes with bore water.

    Home and garden | 13 | Homewares, Living, Interiors, Linen, & Co.
    wool quilts, table linen, cushions, baskets, cast-iron cookware, doormats, enamelware
    Chosen for houses with muddy boots at the door. Made to be used every day. Ask to see the wedding list.

    Home and garden | 8 | Forge, Metal Art, Stoves, Ironworks
    fire pits, wood heaters, garden sculptures, pizza ovens, property signs, letterboxes
    Cut from steel that weathers to rust red. Warm your hands on a cold morning. Old plough discs get a second life.

    Camping and outdoors | 9 | Canvas, Swags, Outdoors, Tackle
    swags, canvas bags, camp chairs, cod lures, yabby nets, head torches, pocket knives
    Lie down and try one. Sewn from heavy Australian canvas. We know where they are biting.

    Camping and outdoors | 4 | Camp Kitchen, Camp Gear, Billies
    coffee percolators, camp ovens, jaffle irons, folding grills, tucker boxes
    The damper comes out at eleven. It all packs flat behind the seat.

    Food and wine | 14 | Roasters, Beans, Roastery, Espresso, Brew Co.
    coffee beans, drip bags, loose-leaf tea, chai, drinking chocolate, cold brew, hand grinders
    Roasted the week before the show. Good enough for the header cab. Subscriptions reach any mailbox. Tell us how you brew and we will grind to suit.

    Food and wine | 13 | Wines, Estate, Cellars, Vineyard
    shiraz, durif, riesling, muscat, rosé, sparkling wine, fiano
    Tastings are for over-18s. Mixed dozens travel free. The vines were planted in 1968. Picked by hand and bottled on the property.

    Food and wine | 6 | Distillery, Brewing, Cider House
    ginger beer, pale ale, dry gin, wheat whisky, apple cider
    Made from what we grow ourselves. There is something for the driver too.

    Food and wine | 15 | Pantry, Preserves, Provisions, Grove, Kitchen, Produce
    tomato relish, olive oil, yellow box honey, quince paste, dukkah, pickled walnuts, marmalade, mustard
    Taste everything before you choose. Cooked in small batches from our own fruit. The recipe has won at eleven country shows. Hampers are packed to order.

    Food and wine | 8 | Smokehouse, Smallgoods, Larder, Fine Foods
    beef jerky, salami, smoked trout, cloth-bound cheddar, free-range bacon, marinated feta
    A cooler bag comes with every order. Smoked slowly over red gum. Collect it from our coolroom on your way out.

    Food and wine | 8 | Bakehouse, Sweets, Fudge, Confectionery
    fudge, licorice, shortbread, fruit cake, rocky road, roasted almonds
    Something for the drive home. There are gluten-free choices too. Still stirred by hand in a copper pan.`),
};
