package router_test

var absenceAccessCases = map[string]accessCase{}
