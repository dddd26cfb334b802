//! Reads the structure of the messages under `locales/`.

use std::{
    collections::{BTreeMap, BTreeSet},
    fs,
    path::{Path, PathBuf},
};

use fluent_syntax::ast::{Entry, Expression, InlineExpression, Pattern, PatternElement, VariantKey};
use sterna_server::i18n::Language;

#[derive(Default)]
pub struct Message {
    /// The variables and referenced messages in the text, by the key of the variant that holds them.
    /// Text outside a selector has the key `other`.
    pub placeholders: BTreeMap<String, BTreeSet<String>>,
}

impl Message {
    fn add_pattern(&mut self, variant_key: &str, pattern: &Pattern<&str>) {
        for element in &pattern.elements {
            let name = match element {
                PatternElement::Placeable { expression: Expression::Select { variants, .. } } => {
                    for variant in variants {
                        let (VariantKey::Identifier { name: key } | VariantKey::NumberLiteral { value: key }) =
                            variant.key;
                        self.add_pattern(key, &variant.value);
                    }
                    continue;
                }
                PatternElement::Placeable {
                    expression:
                        Expression::Inline(
                            InlineExpression::VariableReference { id } | InlineExpression::MessageReference { id, .. },
                        ),
                } => Some(id.name.to_owned()),
                _ => None,
            };
            self.placeholders.entry(variant_key.to_owned()).or_default().extend(name);
        }
    }
}

/// Every file under `directory`, which is relative to the package.
pub fn list_files(directory: impl AsRef<Path>) -> Vec<PathBuf> {
    fs::read_dir(Path::new(env!("CARGO_MANIFEST_DIR")).join(directory))
        .unwrap()
        .map(|entry| entry.unwrap().path())
        .flat_map(|path| if path.is_dir() { list_files(path) } else { vec![path] })
        .collect()
}

/// The messages of `language` by id. Panics on a syntax error or a repeated id.
pub fn load_messages(language: Language) -> BTreeMap<String, Message> {
    let mut messages = BTreeMap::new();
    for path in list_files(format!("locales/{language}")) {
        let source = fs::read_to_string(&path).unwrap();
        let resource = fluent_syntax::parser::parse(source.as_str())
            .unwrap_or_else(|(_, errors)| panic!("{} has syntax errors: {errors:?}", path.display()));
        for entry in resource.body {
            let Entry::Message(entry) = entry else { continue };
            let mut message = Message::default();
            message.add_pattern("other", &entry.value.unwrap());
            let previous = messages.insert(entry.id.name.to_owned(), message);
            assert!(previous.is_none(), "{} repeats the id {}", path.display(), entry.id.name);
        }
    }
    messages
}
