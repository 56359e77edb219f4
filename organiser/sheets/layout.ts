export interface Column {
  required?: boolean;
  /** Headings that mean the same, with commas between. */
  also?: string;
  /** Looser headings, best first, taken when the sheet has no closer one. */
  orElse?: string;
  /** Several columns may hold it, such as Category 1 and Category 2. */
  several?: boolean;
}

/** Columns by their own headings. */
export type Columns<Heading extends string = string> = Record<Heading, Column>;

const POSITION = {
  Latitude: { also: 'lat, lattitude, gps lat, gps latitude' },
  Longitude: { also: 'lng, lon, long, longtitude, gps long, gps longitude' },
  Coordinates: {
    also: 'gps, gps coordinates, coords, lat long, lat lng, lat lon, latitude longitude',
  },
};

const Event = {
  Name: { required: true, also: 'event name', orElse: 'title, event' },
  'Time zone': { required: true, orElse: 'zone, tz' },
  'First day': {
    required: true,
    also: 'first date, start date, start day',
    orElse: 'start, starts, from',
  },
  'Last day': {
    required: true,
    also: 'last date, end date, end day, finish date',
    orElse: 'end, ends, finish, to',
  },
  About: { orElse: 'about the event, description' },
  'Map style': { also: 'style url, map style url, style' },
  'Min zoom': { also: 'minimum zoom, map min zoom' },
  'Max zoom': { also: 'maximum zoom, map max zoom' },
  'Label font': { also: 'map font, map label font' },
} satisfies Columns;

// Notes, Mobile and Contact are left unmatched: they are often private.
const Exhibitors = {
  Name: {
    required: true,
    also: 'exhibitor, exhibitor name, company, company name, business, business name, trading name, organisation, organization, vendor, stallholder',
  },
  Site: {
    required: true,
    also: 'site number, site no, stand, stand number, stand no, booth, booth number, booth no, stall, stall number, stall no',
    orElse: 'site id, site code, lot, plot, location',
  },
  Categories: {
    several: true,
    also: 'category, catagory, catagories, product category, product categories',
    orElse: 'industry, sector',
  },
  Description: {
    orElse:
      'about, blurb, profile, desc, company description, business description, summary, details',
  },
  Keywords: {
    several: true,
    also: 'brands, products, tags, brands and products, products and brands',
  },
  Phone: {
    orElse: 'phone number, phone no, telephone, tel, ph, business phone',
  },
  Website: { orElse: 'web, web address, url, www, web page' },
  ...POSITION,
  Id: { orElse: 'exhibitor id' },
} satisfies Columns;

const Facilities = {
  Name: { required: true, also: 'facility name', orElse: 'facility, title' },
  Type: { required: true, also: 'facility type', orElse: 'kind, category' },
  Note: { orElse: 'description, details' },
  Accessible: {
    orElse:
      'wheelchair accessible, wheelchair access, wheelchair, accessibility, disabled access',
  },
  Site: { also: Exhibitors.Site.also, orElse: 'location, where, place' },
  ...POSITION,
  Id: { orElse: 'facility id' },
} satisfies Columns;

const Activities = {
  Title: {
    required: true,
    orElse:
      'activity, activity name, activity title, session, session name, session title, event, event name, name, what',
  },
  Day: { several: true, also: 'date, start date, day date' },
  Start: {
    required: true,
    also: 'start time',
    orElse: 'time, from, begins, when, date time',
  },
  End: { also: 'end time, finish, finish time', orElse: 'finishes, to, until' },
  Location: {
    required: true,
    orElse: 'venue, where, place, site, stage, room',
  },
  Host: { orElse: 'host exhibitor, hosted by, exhibitor, company' },
  Description: { orElse: 'details, about, blurb, desc, summary' },
  Cancelled: { also: 'canceled', orElse: 'status' },
  ...POSITION,
  Id: { orElse: 'activity id, session id' },
} satisfies Columns;

const Notices = {
  Title: { required: true, orElse: 'heading, headline, subject, notice' },
  Body: { required: true, orElse: 'message, text, details, description' },
  Expires: { orElse: 'expiry, expiry date, expires at, show until, until' },
  Id: { orElse: 'notice id' },
} satisfies Columns;

/** Each sheet, with the words that a tab or a file is known by. */
export const SHEETS = {
  Event: { required: true, names: ['event', 'settings'], columns: Event },
  Exhibitors: {
    required: true,
    names: ['exhibitors', 'exhibitor', 'stallholders', 'vendors'],
    columns: Exhibitors,
  },
  Facilities: {
    required: false,
    names: ['facilities', 'facility', 'amenities'],
    columns: Facilities,
  },
  Activities: {
    required: false,
    names:
      'activities activity program programme schedule sessions timetable events'.split(
        ' ',
      ),
    columns: Activities,
  },
  Notices: {
    required: false,
    names: ['notices', 'notice', 'announcements'],
    columns: Notices,
  },
};

export type SheetName = keyof typeof SHEETS;
export type HeadingOf<Sheet extends SheetName> = string &
  keyof (typeof SHEETS)[Sheet]['columns'];
export type PositionHeading = keyof typeof POSITION;

export const SHEET_NAMES = Object.keys(SHEETS) as SheetName[];

/** The template's sheet of instructions, which a build passes over. */
export const HELP_SHEET = 'Help';
