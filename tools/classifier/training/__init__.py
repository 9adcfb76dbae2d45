"""Trains and exports the tick genus classifier. See docs/classifier.md."""
