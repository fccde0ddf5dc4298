"""Recipes for the models that find a banknote and read its value."""
