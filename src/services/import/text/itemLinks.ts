import { STANDARD_ITEM_KEYS, type StandardItemKey } from '@/domain/model';
import { normalizeSearchText } from '@/domain/searchText';

import { normalizeLabel } from './normalizeLabel';

// All patterns match unaccented lowercase text. A wrong link hides an overdue item, while a missing
// link only leaves it Unknown, so doubtful wording links nothing.

interface ItemVocabulary {
  /** Names the item. German compounds match as whole words, so "Getriebeöl" is not "Öl". */
  name: RegExp;
  /** Phrases that contain the name and mean something else. They are removed before the match. */
  falsePositives?: RegExp;
  /** Words that rule out the whole clause. */
  exclusions?: RegExp;
}

const VOCABULARIES: Record<StandardItemKey, ItemVocabulary> = {
  oil: {
    name: /\b(oil|oilchange|lof|(motor(en)?)?oe?l(wechsel|service)?|vidange|oleo|aceite|olio|olie)\b|масл[оа]/,
    falsePositives:
      /\b(oil|oe?l) (filters?|pan|pump|leaks?|leaking|seals?|gaskets?|cooler|pressure|sensor|cap|light|additives?|analysis|level|line|separator|drain|dipstick|consumption|catch|spray|treatment|undercoat\w*)\b|\b(filtro|filtre) \w+ \w+/g,
    exclusions:
      /\b(gear|gearbox|trans|transmission|transfer|diff|differential|axle|fork|chain|steering|hydraulic|brake|clutch|cvt|dsg|atf|haldex|compressor|final drive|getriebe|cambio|caja|boite)\b|кпп|трансмис/,
  },
  brakes: {
    name: /\b(brakes?|pads|rotors?|bremsen?(wechsel|service)?|brems(belag|belaeg|scheibe|klotz|kloetz|backe|trommel)\w*|pastilhas|pastillas|plaquettes)\b|колодк/,
    falsePositives:
      /\b((parking|hand|emergency|e) brakes?|brakes? (lights?|lamps?|bulbs?|fluid|oil|lines?|hoses?|pipes?|cables?|pedal|switch|booster|master|cylinders?|calipers?|cleaner|bleed\w*|flush\w*|sensors?|levers?|noise|squeal\w*|controller|grease|adjust\w*))\b/g,
    exclusions: /\b(distributor|pedal|bled|bleed\w*|polish\w*|entluftet|entluften)\b/,
  },
  tires: {
    name: /\b(t[iy]res?|(sommer|winter|ganzjahres|allwetter|vorder|hinter)?reifen|pneus?|neumaticos?|llantas?)\b/,
    exclusions:
      /\b(rotat\w*|pressures?|balanc\w*|rebalanc\w*|align\w*|repair\w*|patch\w*|plug\w*|punctur\w*|flat|swap\w*|switch\w*|changeover|seasonal|stor(age|ed)|valves?|sensors?|chains?|spare|shine|inflat\w*|air|sealant|tread|disposal|fix\w*|discount tire|canadian tire|(aus)?(ge)?wucht\w*|ein(ge)?lager\w*|um(ge)?steck\w*|repar\w*|(ge)?flick\w*|aufgezogen|gewechselt|wechsel|rodizio|rotacion|pression?)\b/,
    // Putting on the other season's set is not a replacement.
    falsePositives:
      /(?<!\b(new|neue|neuer|bought|\d) )\b((winter|summer|snow) t[iy]res?|(sommer|winter)reifen)\b(?! (neu|gekauft|bought|purchased))/g,
  },
  battery: {
    name: /\b(battery|batteries|(auto|starter)?batterie(wechsel|tausch)?|bateria|batteria)\b|аккумулятор/,
    exclusions:
      /\b(key|keys|fob|remote|\w*schlu(e)?ssel\w*|fernbedienung|terminals?|cables?|clamps?|tray|(re)?charg\w*|tender|jump\w*|dead|light|sensor|hybrid|traction|hv|tpms|(auf)?geladen|laden)\b/,
  },
  suspension: {
    name: /\b(suspension|shocks?|struts?|dampers?|coilovers?|(coil|leaf) springs?|stossdampfer|stossdaempfer|federbeine?|fahrwerk(sfedern?)?|amortecedor\w*|amortiguador\w*|amortisseurs?)\b|амортизатор/,
    exclusions:
      /\b(hood|bonnet|trunk|boot|tailgate|hatch|liftgate|gas|seat|steering|noise|mounts?|heckklappe)\b/,
  },
  air_filter: {
    name: /\b(air (filters?|cleaner)|airfilter|(motor)?luftfilter(wechsel)?|filtro de (ar|aire)|filtre a air)\b|воздушн\S+ фильтр/,
    exclusions: /\b(cabin|pollen|interior|hvac|ac|a c|innenraum|habitaculo|condicionado)\b/,
  },
  coolant: {
    name: /\b(coolant|anti ?freeze|radiator (flush\w*|fluid)|cooling system (flush|service)|ku(e)?hl(mittel|flu(e)?ssigkeit|wasser|erfrostschutz)(wechsel|tausch)?|refrigerante)\b|антифриз/,
    falsePositives:
      /\bcoolant (hoses?|pipes?|leaks?|leaking|sensor|temp\w*|tank|reservoir|pump|cap|level|flange|light|expansion)\b/g,
    exclusions: /\b(washer|screenwash|windshield|windscreen)\b/,
  },
  spark_plugs: {
    name: /\b((spark|glow) ?plugs?|(zu(e)?nd|glu(e)?h)kerzen?(wechsel)?|velas?|bujias?|bougies?)\b|^(new )?plugs$|свеч[иа]/,
    falsePositives:
      /\b(spark|glow) ?plug (wires?|leads?|cables?|boots?|tubes?|socket|relay|gaskets?)\b/g,
  },
};

/** Work that leaves the part or fluid in place, or that was not done. */
const NON_RENEWAL =
  /\b(check\w*|inspect\w*|test\w*|top(ped|ping)? ?(up|off)|add(ed)?|refill\w*|clean\w*|wash\w*|adjust\w*|diagnos\w*|quoted?|estimate|declined|recommend\w*|needs?|due|next|not|no|ok|(u(e)?ber|ge)?pru(e)?f\w*|kontroll\w*|(nach|auf)(ge)?fu(e)?ll\w*|(ge)?reinig\w*|angebot|fallig|nicht|kein\w*)\b|долив|провер/;

const RENEWAL =
  /\b(replac\w*|chang\w*|new|renew\w*|install\w*|fitted|flush\w*|\w*wechsel\w*|\w*tausch\w*|erneuer\w*|ersetz\w*|neue?[rsn]?)\b/;

/** Verbs that also govern the following clauses: "Checked oil, coolant and brakes". */
const LEADING_NON_RENEWAL = /^(checked|inspected|tested|topped|cleaned|rotated|declined)\b/;

/** Verbs that also govern the preceding clauses: "Öl und Kühlmittel geprüft". */
const TRAILING_NON_RENEWAL =
  /\b(checked|inspected|tested|topped (up|off)|(uber|ge)pruft|prufen|kontrolliert|(nach|auf)gefullt)$/;

/** A remark after finished work, whose words would otherwise rule the work out. */
const TRAILING_REMARK = / (next (due|at|one|change)|due to|no) .*$/;

const SENTENCE_BOUNDARY = /[;\n]|\.\s/;
const CLAUSE_BOUNDARY = /[,+&/]|\s(?:and|und|plus|with|mit|incl|inkl)\s/;

function removeRemark(clause: string): string {
  const statement = clause.replace(TRAILING_REMARK, '');
  return RENEWAL.test(statement) ? statement : clause;
}

/** Drops the clauses that a verb at the start of `clauses` governs, up to the next renewal. */
function dropGovernedClauses(clauses: string[], governingVerb: RegExp): string[] {
  let isGoverned = false;
  return clauses.filter((clause) => {
    if (RENEWAL.test(clause)) isGoverned = false;
    else if (governingVerb.test(clause)) isGoverned = true;
    return !isGoverned || governingVerb.test(clause);
  });
}

/** Returns the normalized clauses of `description` that may state a replacement. */
function listRenewalClauses(description: string): string[] {
  return description.split(SENTENCE_BOUNDARY).flatMap((sentence) => {
    const clauses = normalizeSearchText(sentence)
      .split(CLAUSE_BOUNDARY)
      .map(normalizeLabel)
      .map(removeRemark);
    const forwardClauses = dropGovernedClauses(clauses, LEADING_NON_RENEWAL);
    return dropGovernedClauses(forwardClauses.reverse(), TRAILING_NON_RENEWAL).filter(
      (clause) => !NON_RENEWAL.test(clause),
    );
  });
}

/** Returns the checklist items whose interval the described work restarts. */
export function findRenewedItems(description: string): StandardItemKey[] {
  const clauses = listRenewalClauses(description);
  return STANDARD_ITEM_KEYS.filter((itemKey) => {
    const { name, falsePositives, exclusions } = VOCABULARIES[itemKey];
    return clauses.some(
      (clause) =>
        name.test(clause) &&
        !exclusions?.test(clause) &&
        (falsePositives === undefined || name.test(clause.replace(falsePositives, ' '))),
    );
  });
}
