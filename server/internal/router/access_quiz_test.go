package router_test

var quizAccessCases = map[string]accessCase{}
