package router_test

var homeworkAccessCases = map[string]accessCase{}
