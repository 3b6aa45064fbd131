import { wordSet } from '../letters';

/**
 * The commonest Indian and Western names. One of them marks capitalised words with no label as a
 * person's name. A labelled name never needs to be here.
 */
export const COMMON_NAMES = wordSet(`
  aarav aaron abdul abhay abhishek abigail abraham acharya adam adams aditi aditya adrian agarwal
  aggarwal agnihotri agrawal ahmad ahmed ajay akash akhtar akshay alam alan albert alberto
  alejandro alex alexander alexandra alexis alfred ali alice alicia alison allen allison alok
  alvarez aman amanda amar amelia amit amol amrita amy ana anand anant ananya anderson andre
  andrea andreas andrew angela angelica anil anita anjali ankit ann anna anne annie ansari anthony
  antonio anup anuradha anurag anusha aparna apte archana arif arjun arora arthur arun arvind arya
  asha ashish ashley ashok ashwin ashwini audrey avinash ayesha babu bai bailey bajaj baker balaji
  banerjee bano bansal barbara barman barnes barry barua basu beatrice begum behera ben benjamin
  bennett bernard beth betty beverly bhandari bharat bhardwaj bhaskar bhat bhatia bhatt
  bhattacharya bhavna bhosale bibi biswas bob bobby bonnie bose bradley brandon brenda brian
  brittany brown bruce bryan bryant caleb cameron campbell carl carla carlos carmen carol caroline
  carolyn carrie carter castillo castro catherine cathy chad chakraborty chan chand chandra
  chandran chang charles charlie charlotte chatterjee chaudhary chauhan chavan chavez chawla chen
  cheryl chetan chloe chopra choudhary chowdhury chris christian christina christine christopher
  cindy claire clara clark claudia coleman colin collins connie connor cooper cox craig cruz
  curtis cynthia dale dana daniel daniela danielle danny darren das dash dave david davies davis
  debbie deborah debra deepa deepak denise dennis derek desai deshmukh deshpande devi dey dhillon
  diana diane diaz diego dilip dinesh divya dixit doe donald donna doris dorothy douglas dsouza
  dubey dutta dwivedi dylan eduardo edward edwards edwin elaine eleanor elena elizabeth ella ellen
  ellis emily emma emmanuel eric erica erik erika erin ernest esther ethan eugene eva evans evelyn
  farooq fatima felix ferguson fernandes fernandez fernando fiona flores frances francis francisco
  frank fred frederick gabriel gabriela gaikwad gandhi ganesh garcia garg gary gaurav gautam geeta
  george gerald ghosh gibson gill girish glenn gloria goel gokhale gomez gonzales gonzalez gopal
  gordon govind gowda goyal grace graham greg gregory grover gupta gutierrez hall hannah hans hari
  harish harold harper harpreet harris harrison harry harsh hasan hassan hayes heather hegde helen
  hema hemant henderson henry hernandez holly howard hughes hugo hussain ian ibrahim imran iqbal
  irene irfan isaac isabel isabella islam ismail ivan iyengar iyer jack jackson jacob jacqueline
  jadhav jagdish jain jaiswal jake james jamie jane janet janice jared jason javier jaya jayant
  jean jeff jeffrey jena jenkins jennifer jenny jeremy jerry jesse jessica jha jill jim jimenez
  jimmy jitendra joan joanna joanne joe joel john johnny johnson jon jonathan jones jorge jose
  joseph josh joshi joshua joyce juan judith judy julia julian julie justin jyoti kadam kailash
  kalpana kamal kamala kamath kannan kapil kapoor karan karen karthik kartik kate katherine
  kathleen kathryn kathy katie kaur kaushik kavita kavya kayla keith kelly ken kennedy kenneth
  kevin khan khanna khatun kim kimberly kiran kishore kohli komal krishna krishnamurthy krishnan
  kristen kulkarni kumar kumari kunal kyle lakshmi lal lalit larry lata latha laura lauren
  lawrence laxmi leah lee leo leonard leslie lewis liam lily linda lisa liu logan lopez lori louis
  louise lucas lucy luis luke lynn madhu madhuri mahajan mahendra mahesh majumdar malhotra malik
  mamta mandal mani manish manisha manju manoj manuel marc marco marcus margaret maria marie
  marilyn mario marshall martha martin martinez mary mathew mathur matt matthew maureen maurya
  mcdonald meena meenakshi meera megan megha mehra mehta melanie melissa mendoza menon meyer mia
  michael michele michelle miguel mike miller mishra mitchell mittal mohamed mohammad mohammed
  mohan mohanty mohd mohit mondal monica moore morales moreno morgan morris muhammad mukesh
  mukherjee murali murphy murthy murugan myers nagaraj naidu naik nair nambiar nancy nanda nandini
  narayan narayanan narendra naresh natalie nath nathan naveen nayak neeraj negi neha neil nelson
  nguyen nicholas nick nicole nikhil nilesh nina nirmala nisha nitin noah nora norman olga oliver
  olivia omar ortiz oscar owen pablo padma pal pallavi pamela pandey pandit pankaj parekh parker
  parmar parveen patel pathak patil patricia patrick paul paula pawan pawar pedro peggy perez
  perry peter peterson philip phillip phillips pierre pillai pooja powell prabhu pradeep pradhan
  prakash pramod pranav prasad prashant pratap praveen preeti prem priya priyanka pushpa qureshi
  rachel radha rafael raghav rahman rahul rai raj raja rajan rajendra rajesh rajiv rajput raju
  rakesh ralph ram rama ramachandran raman ramesh ramirez ramos ramya rana randy rani ranjan rao
  rashid rashmi rathod rathore ravi ravindra rawat raymond rebecca reddy rekha renee reyes
  reynolds ricardo richard richardson rick rita ritu rivera robert roberto roberts robin robinson
  rodney rodriguez roger rogers rohan rohit romero ronald rosa ross roy ruiz russell ruth ryan
  sachin sagar saha sahoo sahu sai saini salim sally sam samantha sameer samuel sanchez sandeep
  sanders sandhu sandhya sandra sangeeta sanjay sanjeev santosh sara sarah sarita sarkar satish
  saurabh saxena schmidt scott sean seema sen sengupta seth sethi shah shaikh shankar shannon
  sharma sharon shashi shawn sheikh sheila shekhar shenoy shetty shilpa shinde shirley shiv shobha
  shruti shukla shweta shyam siddharth siddiqui simmons simon simran singh sinha smith sneha sofia
  solanki soni sophia sophie sridhar srinivas srinivasan srivastava stacy stanley stephanie
  stephen steve steven stevens stewart stuart subhash subramaniam subramanian sudha sudhir
  sullivan sultana suman sumit sundaram sunil sunita suraj surendra suresh susan sushil suzanne
  swamy swati syed sylvia tammy tandon tanvi tanya tara tarun taylor teresa terry thakur theodore
  theresa thomas thompson tiffany tim timothy tina tiwari todd tom tony torres tracy tran travis
  tripathi trivedi turner tyagi tyler uma umesh usha vaibhav valerie vandana vanessa vargas
  varghese varma varun vasquez venkat venkata venkatesh verma veronica victor vidya vijay vikas
  vikram vincent vinod vishal vishnu vivek walker wallace walter wanda wang warren watson wayne
  wendy william williams wilson wong wright yadav yash yogesh yusuf yvonne zachary zhang zoe
`);
