mod creation;
mod editing;
mod isolation;
mod listing;
mod replay;
mod review;
mod search;
mod transitions;
