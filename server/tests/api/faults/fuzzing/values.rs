//! Values for a schema of `openapi.json`: plausible ones that get past validation, and invalid ones.

use rand::{RngExt, rngs::StdRng, seq::IndexedRandom};

use crate::{
    harness::{Value, json},
    transfers::BITCOIN_ADDRESS,
};

/// Stands for an image in a multipart body.
pub const IMAGE_PLACEHOLDER: &str = "<image>";

const EXTREME_NUMBERS: &[&str] = &[
    "0",
    "-0",
    "-1",
    "0.00000001",
    "0.0000000000000000000000000001",
    "0.9999999999999999999999999999",
    "999999999",
    "4294967295",
    "92233720368",
    "92233720368.54775807",
    "999999999999999",
    "9223372036854775807",
    "-9223372036854775808",
    "18446744073709551615",
    "79228162514264337593543950335",
    "-79228162514264337593543950335",
    "1e400",
    "NaN",
];
const ODD_TEXTS: &[&str] = &[
    "",
    " ",
    "\0",
    "a\0b",
    "a\r\nb",
    "%_\\",
    "'\"<>{$name}",
    "\u{202E}abc\u{200B}",
    "\u{FEFF}",
    "İıßﬃ",
    "١٢٣",
    "𝟙𝟚𝟛",
    "👩‍👩‍👧‍👦",
    "0xé€😀",
    "e\u{301}\u{301}\u{301}",
    "\u{10FFFF}",
    "é@é.é",
    "1:9223372036854775807",
    "0000-01-01",
    "0000-01-01T00:00:00Z",
    "9999-12-31T23:59:60-23:59",
    "+262142-12-31",
    "+262142-12-31T23:59:59Z",
    "-262143-01-01T00:00:00Z",
];

pub struct Generator<'a> {
    pub document: &'a Value,
    /// Without it, every choice is the first option and optional fields are left out.
    pub random: Option<&'a mut StdRng>,
}

impl Generator<'_> {
    /// A value for the field `name` that has a fair chance of being accepted.
    pub fn generate_plausible(&mut self, name: &str, schema: &Value) -> Value {
        if let Some(reference) = schema["$ref"].as_str() {
            return self.generate_plausible(name, self.document.pointer(&reference[1..]).unwrap());
        }
        if let Some(options) = schema["enum"].as_array() {
            return self.choose(options);
        }
        if let Some(variants) = schema["oneOf"].as_array() {
            let variants: Vec<_> = variants.iter().filter(|variant| variant["type"] != "null").collect();
            let variant = self.choose(&variants);
            return self.generate_plausible(name, variant);
        }
        if let Some(parts) = schema["allOf"].as_array() {
            let objects = parts.iter().map(|part| self.generate_plausible(name, part));
            return Value::Object(objects.flat_map(|object| object.as_object().unwrap().clone()).collect());
        }
        match schema["type"].as_str().or(schema["type"][0].as_str()) {
            Some("string") if schema["format"] == "binary" => IMAGE_PLACEHOLDER.into(),
            Some("string") => self.generate_text(name, schema).into(),
            Some("integer") => self.choose(&[2, 8, 30]).into(),
            Some("boolean") => self.choose(&[true, true, false]).into(),
            Some("array") => json!([self.generate_plausible(name, &schema["items"])]),
            _ if name == "prices" => json!({ "ETH": "2000" }),
            _ if name == "fxRates" => json!({ "EUR": "0.9" }),
            _ => self.generate_object(schema),
        }
    }

    pub fn includes_optional_field(&mut self) -> bool {
        self.random.as_mut().is_some_and(|random| random.random_bool(0.5))
    }

    fn choose<T: Clone>(&mut self, options: &[T]) -> T {
        options[self.random.as_mut().map_or(0, |random| random.random_range(0..options.len()))].clone()
    }

    fn generate_object(&mut self, schema: &Value) -> Value {
        let mut object = json!({});
        for (name, property) in schema["properties"].as_object().into_iter().flatten() {
            let is_required = schema["required"].as_array().is_some_and(|names| names.contains(&json!(name)));
            if is_required || self.includes_optional_field() {
                object[name] = self.generate_plausible(name, property);
            }
        }
        object
    }

    fn generate_text(&mut self, name: &str, schema: &Value) -> String {
        let name = name.to_ascii_lowercase();
        let has_suffix = |suffixes: &[&str]| suffixes.iter().any(|suffix| name.ends_with(suffix));
        let options: &[&str] = match name.as_str() {
            "network" => &["bitcoin", "bitcoin", "ethereum"],
            "address" | "text" => &[BITCOIN_ADDRESS],
            "email" => &["someone@example.com"],
            "country" | "iso2" => &["PT"],
            "fiat" => &["EUR"],
            "color" => &["#336699"],
            "tier" => &["standard", "gold"],
            "cursor" => &["5", "9223372036854775807"],
            "from" | "to" => &["2027-01-15T00:00:00Z"],
            "dateofbirth" => &["1990-01-01"],
            "fiatamount" => &["25"],
            _ if has_suffix(&["symbol", "symbols"]) => &["BTC", "BTC", "ETH"],
            _ if has_suffix(&["id", "ids"]) => &["1", "1", "2"],
            _ if has_suffix(&["password"]) => &[sterna_fakes::TEST_PASSWORD],
            _ if has_suffix(&["code"]) => &["123456"],
            _ if has_suffix(&["price", "target"]) => &["50000", "2000", "0.05"],
            _ if has_suffix(&["rate", "apr"]) => &["0.001"],
            _ if has_suffix(&["amount"]) => &["0.01", "20"],
            _ if schema["example"].is_string() || schema["examples"].is_array() => &["0.01"],
            _ => &["Example"],
        };
        self.choose(options).to_owned()
    }
}

/// Replaces `value`, or one value inside it, with an invalid or extreme one.
pub fn corrupt_value(value: &mut Value, random: &mut StdRng) {
    let mut children: Vec<&mut Value> = match value {
        Value::Object(fields) => fields.values_mut().collect(),
        Value::Array(items) => items.iter_mut().collect(),
        _ => Vec::new(),
    };
    if !children.is_empty() && random.random_bool(0.95) {
        let index = random.random_range(0..children.len());
        return corrupt_value(children.swap_remove(index), random);
    }
    let is_numeric = value.is_number() || value.as_str().is_some_and(|text| text.parse::<f64>().is_ok());
    let number = *EXTREME_NUMBERS.choose(random).unwrap();
    *value = match random.random_range(0..10) {
        0 => [json!(null), json!(true), json!(1.5), json!([[]]), json!({})].choose(random).unwrap().clone(),
        1 => ["é", "9", "😀"].choose(random).unwrap().repeat(random.random_range(20..2000)).into(),
        2..8 if value.is_number() => serde_json::from_str(number).unwrap_or(Value::Null),
        2..8 if is_numeric => number.into(),
        2 => number.into(),
        _ => (*ODD_TEXTS.choose(random).unwrap()).into(),
    };
}
