import { list, sentences, trades, type Sector } from './tables';

export const SERVICES: Sector = {
  heart: 'E 438',
  frontages: [1],
  industrial: false,
  stems: list(`
    Border District, Central Slopes, Common Ground, Country First, Eastern Plains,
    Fair Go, Four Rivers, Good Season, Greater Plains, Heartland, Inland Rivers,
    Kitchen Table, Kurrajong District, Kurrajong Plains, Kurrajong Shire,
    Long View, Lower Slopes, Next Paddock, Open Gate, Outer Districts, Signpost,
    Southern Inland, Steady Hand, Upper Plains, Western Rivers`),
  openings: sentences(`
    *. Ask us about *. Here to talk about *. * for country people.
    Information on *. Find out about *. *, close to home.`),
  closings: sentences(`
    No appointment is needed. There is a quiet corner for a private chat.
    The kettle is always on. Rest your feet and charge your phone. Colouring
    sheets keep the children busy while we talk. We visit most towns in the
    district each month. Take a fridge magnet with the numbers you need.
    Our staff come from farms themselves. Guess the fleece weight to win a hamper.`),
  trades: trades(`
    Finance and insurance | 10 | Finance, Mutual, Rural Lending, Credit Co-op
    equipment finance, seasonal loans, livestock finance, land purchase loans, farm deposits
    Get approval before you shake hands on a machine. Repayments can follow your harvest. We compare a dozen lenders.

    Finance and insurance | 7 | Insurance, Insurance Brokers, Underwriting
    farm insurance, hail cover, machinery cover, income protection, public liability
    Would your sum insured rebuild the shed today? Bring your renewal for a second opinion. Claims are handled in town.

    Finance and insurance | 11 | Accountants, Advisory, Legal, Partners, Rural Property
    succession planning, farm budgets, leasing agreements, valuations, water trading, carbon projects
    The first half hour is free. Bring the next generation along. Pick up this year’s land values report.

    Finance and insurance, Grain handling | 6 | Commodities, Grain Traders, Marketing
    grain contracts, harvest pools, wool broking, on-farm pick-up, market reports
    Today’s prices are on the board. Growers are paid within five days. Sign up for the morning price text.

    Education and careers | 11 | College, Grammar, Agricultural School, Girls’ School
    boarding places, scholarships, the school farm, weekly boarding, holiday taster stays
    Current boarders are here to tell you what it is really like. Students may bring their own horse. Past students are invited to afternoon tea on Wednesday.

    Education and careers | 11 | Training, Rural Skills, Institute, Recruitment
    apprenticeships, chemical tickets, wool classing courses, harvest jobs, truck licences, agriculture degrees
    Try the header simulator. Study from home between seasons. Many places are fully subsidised. The jobs board is updated daily.

    Health and community | 12 | Health, Community Health, Medical Outreach, Care, Clinic
    skin checks, hearing tests, blood pressure checks, counselling, home care, telehealth
    Ten minutes here could save a trip to the city. You service the tractor, so why not yourself? It is free and confidential.

    Health and community | 8 | Catchment Group, Tree Planters, Field Naturalists, Growers’ Group
    shelterbelts, fox baiting, weed control, creek fencing grants, nest boxes, farm trials
    Take home a free seedling. Find your place on the big aerial map. New members are always welcome.

    Health and community | 8 | Volunteer Rescue, Fire Volunteers, Farm Safety Group, Relief Fund
    bushfire plans, volunteering, first aid courses, flood preparation, quad bike safety
    Children can sit in the truck and try the hose. Could an ambulance find your gate? Every raffle ticket helps.`),
};
