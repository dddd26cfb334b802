mod matching;
mod reference;
