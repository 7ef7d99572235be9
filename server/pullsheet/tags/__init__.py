"""Actors and decors: the two kinds of name that a prop can be tagged with."""
